// What the operator can ask for. Each task gets the database and its input, and gives JSON.
import { z } from 'zod';
import { clubName, plan } from '../../rules/clubs.js';
import { DEFAULT_TIME_ZONE } from '../../rules/clubTime.js';
import { timeZone } from '../../rules/fields.js';
import { writeBackup } from '../backup/writeBackup.js';
import { insertClub, issueOwnerCode, listClubs, lockClub, saveClub } from '../features/clubs/queries.js';
import { found, parsed } from '../support/refusal.js';

const clubId = z.guid('Give the club\'s id, as "stakeboat club list" shows it.');

const task = (fields, work) => (db, input) =>
    db.transaction(async (transaction) => work(transaction, parsed(z.object(fields), input)));

export const tasks = {
    backUp: (db, { file }) => writeBackup(db, file),
    createClub: task(
        { name: clubName, timeZone: timeZone.default(DEFAULT_TIME_ZONE), plan: plan.default('free') },
        async (db, fields) => {
            const { id } = await insertClub(db, fields);
            return { id, ownerCode: await issueOwnerCode(db, id) };
        },
    ),
    listClubs: task({}, listClubs),
    setPlan: task({ id: clubId, plan }, async (db, changes) => {
        await saveClub(db, { ...found(await lockClub(db, changes.id), 'club'), ...changes });
        return changes;
    }),
    replaceOwnerCode: task({ id: clubId }, async (db, { id }) => {
        found(await lockClub(db, id), 'club');
        return { id, ownerCode: await issueOwnerCode(db, id) };
    }),
};
