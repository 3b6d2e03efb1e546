import axe from 'axe-core';
import { layoutFaults } from './layoutFaults.js';

const USUAL = { width: 390, height: 790 };
const SMALL = { width: 320, height: 600 };
const LARGE_TEXT = 1.3;
const SETTLE_MS = 300;
const OUTAGE = {
    status: 503,
    json: { code: 'unavailable', message: "The club's server is busy. Try again in a moment." },
};

const seriousFaults = async (page) => {
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) =>
            nodes.map(
                ({ html, any }) =>
                    `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`,
            ),
        );
};

/**
 * Saves what a phone shows at each size in light and dark, then with large text and long names, offline, loading and
 * failed. Gives the faults found in its accessibility and layout.
 */
export const picture = async ({ page, setSignal }, name) => {
    const faults = [];
    const save = async (variant) => {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${name}-${variant}.png` });
        faults.push(...(await page.evaluate(layoutFaults)).map((fault) => `${variant.split('-')[0]}: ${fault}`));
    };
    const resize = async (size, fontScale = 1) => {
        await page.setViewportSize(size);
        await page.evaluate((scale) => window.device.set('text', scale), fontScale);
    };

    await page.evaluate(axe.source);
    for (const size of [USUAL, SMALL]) {
        await resize(size);
        for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({ colorScheme });
            await save(`${size.width}-${colorScheme}`);
            if (size === USUAL) faults.push(...(await seriousFaults(page)));
        }
    }

    await resize(SMALL, LARGE_TEXT);
    const restoreNames = await page.evaluateHandle(() => window.reads.lengthenNames());
    await save('large');
    await restoreNames.evaluate((restore) => restore());
    await resize(USUAL);

    if (!(await page.evaluate(() => window.reads.areOfAClub()))) return faults;
    await setSignal(false);
    await save('offline');
    for (const [state, reply] of Object.entries({ loading: () => {}, failed: (route) => route.fulfill(OUTAGE) })) {
        await page.route('**/{clubs,sessions}/**', reply);
        await setSignal(true);
        await page.evaluate(() => window.reads.forget());
        await save(state);
    }
    return faults;
};
