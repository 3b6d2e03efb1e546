import { importAll } from '../../backend/support/importAll.js';

/** Starts every <service>/start.js here. Each gives `{settings, link?, stop}`, and is returned under its name. */
export const startStandIns = async () => {
    const starters = await importAll(new URL('./', import.meta.url), /\/start\.js$/);
    const started = await Promise.all(starters.map(({ value: start }) => start()));
    return {
        ...Object.fromEntries(starters.map(({ path }, index) => [path.split('/')[0], started[index]])),
        settings: Object.assign({}, ...started.map(({ settings }) => settings)),
        links: started.flatMap(({ link }) => link ?? []),
        stop: () => Promise.all(started.map(({ stop }) => stop())),
    };
};
