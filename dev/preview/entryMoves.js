// What happens to a phone from outside the app.
import { APP_SCHEME } from '../../rules/links.js';

/** Starts the app as a tapped link would. */
export const followLink = ({ page }, path) => page.goto(new URL(`?${APP_SCHEME}${path}`, page.url()).href);

/** Is recognised at the prompt that `act` raises. Any other prompt fails. */
export const passBiometrics = ({ page }, act) =>
    Promise.all([page.waitForEvent('dialog').then((prompt) => prompt.accept()), act()]);
