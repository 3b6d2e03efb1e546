import { z } from 'zod';
import { logbookChoices } from '../../../rules/ergResults.js';
import { anyText } from '../../../rules/fields.js';
import { found } from '../../support/refusal.js';
import { beginConnecting, finishConnecting, leaveForLogbook, RETURN_PATH, START_PATH } from './connectLogbook.js';
import { eraseLinkOf, findLink, saveWeightClass } from './queries.js';

const LOGBOOK = '/me/logbook';

const BAD_LINK = 'Open this link from the app.';
const state = z.string(BAD_LINK).regex(/^[\w-]{1,100}$/, BAD_LINK);

const describeLogbook = async ({ db, gateways, account }) => ({
    isAvailable: Boolean(gateways.logbook),
    link: (await findLink(db, account.id)) ?? null,
});

export default [
    { method: 'get', path: LOGBOOK, access: 'account', handle: describeLogbook },
    { method: 'post', path: LOGBOOK, access: 'account', body: logbookChoices, handle: beginConnecting },
    {
        method: 'patch',
        path: LOGBOOK,
        access: 'account',
        body: logbookChoices,
        handle: async (call) => {
            found(await saveWeightClass(call.db, call.account.id, call.body.weightClass), 'logbook');
            return describeLogbook(call);
        },
    },
    {
        method: 'delete',
        path: LOGBOOK,
        access: 'account',
        status: 204,
        handle: ({ db, account }) => eraseLinkOf(db, account.id),
    },
    { method: 'get', path: START_PATH, access: 'public', query: z.object({ state }), handle: leaveForLogbook },
    {
        method: 'get',
        path: RETURN_PATH,
        access: 'public',
        query: z.object({ state, code: anyText(2000) }).partial(),
        handle: finishConnecting,
    },
];
