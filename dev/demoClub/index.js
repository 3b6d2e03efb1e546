import { importAll } from '../../backend/support/importAll.js';

/** Each numbered file here adds to the same `demo`, in order. */
export const fillDemoClub = async (server) => {
    const demo = { server };
    for (const { value: fill } of await importAll(new URL('./', import.meta.url), /^\d/)) await fill(demo);
    return demo;
};
