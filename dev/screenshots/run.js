// Pictures every scene in scenes/ into screenshots/. Words on the command line choose scenes by part of their name.
import { parseArgs } from 'node:util';
import { importAll } from '../../backend/support/importAll.js';
import { launchBrowser, openPhone } from '../preview/phone.js';
import { startDemo } from '../startDemo.js';

const SIZES = [
    { width: 390, height: 790 },
    { width: 320, height: 600 },
];
const SETTLE_MS = 250;

const { positionals: wanted } = parseArgs({ allowPositionals: true });

// A scene is `{as, go}`: the demo person whose phone it is, and the moves that reach the picture.
const scenes = (await importAll(new URL('scenes/', import.meta.url)))
    .flatMap(({ name: area, value }) =>
        Object.entries(value).map(([name, scene]) => ({ name: `${area}-${name}`, ...scene })),
    )
    .filter(({ name }) => wanted.length === 0 || wanted.some((part) => name.includes(part)));

const [demo, browser] = await Promise.all([startDemo(), launchBrowser()]);

const picture = async ({ name, go }, phone) => {
    await go(phone, demo);
    for (const size of SIZES) {
        await phone.page.setViewportSize(size);
        for (const colorScheme of ['light', 'dark']) {
            await phone.page.emulateMedia({ colorScheme });
            await phone.page.waitForTimeout(SETTLE_MS);
            await phone.page.screenshot({ path: `screenshots/${name}-${size.width}-${colorScheme}.png` });
        }
    }
    if (phone.crashes.length > 0) throw new Error('The app threw an error.');
};

for (const scene of scenes) {
    const phone = await openPhone(browser, demo.url, { person: demo.people[scene.as], deviceScaleFactor: 2 });
    try {
        await picture(scene, phone);
        console.log(scene.name);
    } catch (error) {
        await phone.page.screenshot({ path: `screenshots/${scene.name}-failed.png` });
        console.error(`${scene.name} failed: ${error.message}`, ...phone.crashes);
        process.exitCode = 1;
    }
    await phone.close();
}

await browser.close();
await demo.stop();
