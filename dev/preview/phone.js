import { chromium } from 'playwright-core';
import { findBrowser, NO_BROWSER } from '../findBrowser.js';
import { signInAs } from './page/controls.js';

export const launchBrowser = () => {
    if (!findBrowser()) throw new Error(NO_BROWSER);
    return chromium.launch({ executablePath: findBrowser(), args: ['--disable-gpu', '--disable-quic'] });
};

/**
 * The app in a browser window of its own, with a person's moves. `person` starts it signed in.
 * Text is matched whole, so pass a pattern for part of it. Other options go to Playwright's context.
 */
export const openPhone = async (browser, previewUrl, { person, width = 390, height = 790, ...options } = {}) => {
    const localStorage = [];
    if (person) {
        const { id } = await person.get('/me');
        signInAs({ setItem: (name, value) => localStorage.push({ name, value }) }, { id, token: person.token });
    }
    const context = await browser.newContext({
        viewport: { width, height },
        timezoneId: 'Europe/London',
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] },
        ...options,
    });
    context.setDefaultTimeout(25_000);
    const page = await context.newPage();
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await page.goto(`${previewUrl}app.html`);

    // An open sheet is last in the page, so the last match is the one on top.
    const onTop = (locator) => locator.filter({ visible: true }).last();
    const words = (text) => onTop(page.getByText(text, { exact: true }).or(page.getByLabel(text, { exact: true })));
    const control = (name, role = 'button') => onTop(page.getByRole(role, { name, exact: true }));

    return {
        page,
        crashes,
        control,
        see: (text) => words(text).waitFor(),
        seeNo: (text) => words(text).waitFor({ state: 'hidden' }),
        tap: (name, role) => control(name, role).click(),
        choose: (name) => control(name, 'radio').click(),
        openTab: (name) => control(name, 'tab').click(),
        type: (label, text) => control(label, 'textbox').fill(text),
        pick: async (label, dayOrClock) => {
            await control(new RegExp(`^${label}: `)).click();
            await page.getByLabel('Picked').fill(dayOrClock);
            await control('Confirm').click();
        },
        setSignal: (isOn) => page.evaluate((signal) => window.device.set('signal', signal), isOn ? 'on' : 'off'),
        restart: () => page.reload(),
        close: () => context.close(),
    };
};
