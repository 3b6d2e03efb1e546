import assert from 'node:assert/strict';
import { after } from 'node:test';
import { fillDemoClub } from '../../dev/demoClub/index.js';
import { startStandIns } from '../../dev/standIns/startAll.js';
import { eventually } from './checks.js';
import { startJourneys } from './journey.js';

/** Journeys in a demo club of the file's own, with a stand-in for each outside service. */
export const startDemoJourneys = async () => {
    const standIns = await startStandIns();
    const { server, phoneOf } = await startJourneys(standIns.settings);
    after(standIns.stop);
    return { demo: await fillDemoClub(server), standIns, phoneOf };
};

/** Waits until the record that `person` reads at `path` holds the `expected` fields. */
export const assertSaved = (person, path, expected) =>
    eventually(async () => {
        const record = await person.get(path);
        assert.deepEqual(record, { ...record, ...expected });
    });
