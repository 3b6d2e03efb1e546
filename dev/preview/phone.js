import { chromium } from 'playwright-core';
import { findBrowser, NO_BROWSER } from '../findBrowser.js';
import { signInAs } from './page/controls.js';

// Left alone, Chromium spends seconds on each new window building address-bar pop-ups that nobody sees.
const UNWANTED_FEATURES = [
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'SpareRendererForSitePerProcess',
    'PaintHolding',
    // These call on outside hosts.
    'AimEnabled',
    'AutofillServerCommunication',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
    'Translate',
];
const BROWSER_FLAGS = ['--disable-gpu', '--disable-quic', `--disable-features=${UNWANTED_FEATURES}`, '--kiosk'];

export const launchBrowser = () => {
    if (!findBrowser()) throw new Error(NO_BROWSER);
    return chromium.launch({ executablePath: findBrowser(), args: BROWSER_FLAGS });
};

/**
 * The app in a browser window of its own, with a person's moves. `person` starts it signed in.
 * Text is matched whole, so pass a pattern for part of it. Other options go to Playwright's context.
 */
export const openPhone = async (browser, previewUrl, { person, width = 390, height = 790, ...options } = {}) => {
    const context = await browser.newContext({
        viewport: { width, height },
        timezoneId: 'Europe/London',
        reducedMotion: 'reduce',
        ...options,
    });
    context.setDefaultTimeout(25_000);
    if (person) {
        const stored = {};
        signInAs(
            { setItem: (name, value) => (stored[name] = value) },
            { ...(await person.get('/me')), token: person.token },
        );
        // Only at the first start, so that signing out outlasts a restart.
        const handOver = (items) => location.host && !localStorage.handedOver && Object.assign(localStorage, items);
        await context.addInitScript(handOver, { ...stored, handedOver: true });
    }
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
        tapEach: async (...names) => {
            for (const name of names) await control(name).click();
        },
        /** Taps a button that opens the phone's browser, and gives that page. */
        leaveBy: async (name) => (await Promise.all([context.waitForEvent('page'), control(name).click()]))[0],
        choose: (name) => control(name, 'radio').click(),
        openTab: (name) => control(name, 'tab').click(),
        type: (label, text) => control(label, 'textbox').fill(text),
        pick: async (label, dayOrClock) => {
            await control(new RegExp(`^${label}: `)).click();
            await page.getByLabel('Picked').fill(dayOrClock);
            await control('Confirm').click();
        },
        setSignal: (isOn) => page.evaluate((signal) => window.device.set('signal', signal), isOn ? 'on' : 'off'),
        saved: () => page.evaluate(() => window.device.saved()),
        restart: () => page.reload(),
        close: () => context.close(),
    };
};
