// A feature joins the server by having a routes.js, events.js or jobs.js whose default export is a list.
import { importAll } from '../support/importAll.js';

const gather = async (pattern) =>
    (await importAll(new URL('./', import.meta.url), pattern)).flatMap(({ value }) => value);

export const routes = await gather(/\/routes\.js$/);
export const events = await gather(/\/events\.js$/);
export const jobs = await gather(/\/jobs\.js$/);
