// Pictures every scene in scenes/ into screenshots/, and checks each with axe-core.
// Words on the command line choose scenes by part of their name.
import { availableParallelism } from 'node:os';
import { importAll } from '../../backend/support/importAll.js';
import { launchBrowser, openPhone } from '../preview/phone.js';
import { startDemo } from '../startDemo.js';
import { picture } from './picture.js';

const wanted = process.argv.slice(2);

// A scene is `{as, go}`: the demo person whose phone it is, and the moves that reach the picture.
const areas = (await importAll(new URL('scenes/', import.meta.url)))
    .map(({ name: area, value }) =>
        Object.entries(value)
            .map(([name, scene]) => ({ name: `${area}-${name}`, ...scene }))
            .filter(({ name }) => wanted.length === 0 || wanted.some((part) => name.includes(part))),
    )
    .filter((scenes) => scenes.length > 0);

const browser = await launchBrowser();

// Each area has a demo club of its own, so that what its scenes do shows in no other's.
const pictureArea = async (scenes) => {
    const demo = await startDemo();
    for (const { name, as, go } of scenes) {
        const phone = await openPhone(browser, demo.url, { person: demo.people[as], deviceScaleFactor: 1.5 });
        const faults = await Promise.resolve(go(phone, demo))
            .then(() => picture(phone, name))
            .catch((error) => [error.message]);
        faults.push(...phone.crashes);
        console.log([name, ...new Set(faults)].join('\n    '));
        if (faults.length > 0) process.exitCode = 1;
        await phone.close();
    }
    await demo.stop();
};

const queue = areas.sort((a, b) => b.length - a.length).values();
const work = async () => {
    for (const scenes of queue) await pictureArea(scenes);
};
await Promise.all(Array.from({ length: availableParallelism() }, work));
await browser.close();
