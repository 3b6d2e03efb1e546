import axe from 'axe-core';

const SIZES = [
    { width: 320, height: 600 },
    { width: 390, height: 790 },
];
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

/** Saves what a phone shows at each size in light and dark, then loading, failed and offline. Gives axe's faults. */
export const picture = async ({ page, setSignal }, name) => {
    const save = async (variant) => {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${name}-${variant}.png` });
    };
    const faults = [];
    await page.evaluate(axe.source);
    for (const size of SIZES) {
        await page.setViewportSize(size);
        for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({ colorScheme });
            await save(`${size.width}-${colorScheme}`);
            if (size === SIZES.at(-1)) faults.push(...(await seriousFaults(page)));
        }
    }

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
