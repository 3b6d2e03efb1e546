import { clubTime } from '../../../rules/clubTime.js';
import { pounds } from '../../../rules/money.js';
import { wholeList } from '../../database/paging.js';
import { notFound } from '../../support/refusal.js';
import { notify } from '../notices/queries.js';
import { chargeEach, findCharges } from './queries.js';
import { announceMoney } from './tellOfMoney.js';

export const chargeMembers = async ({ db, club, body }) => {
    const raised = await chargeEach(db, club, body);
    if (!body.everyone && raised.length < body.memberIds.length) throw notFound('member');

    const notice = {
        kind: 'charge_raised',
        title: `${pounds(body.amountPence)} to pay`,
        body: `${body.description}, due ${clubTime(club.timeZone).shortDay(body.dueDate)}`,
    };
    // The charges differ only in whose they are, so one is read back for all.
    const [[sample]] = await Promise.all([
        findCharges(db, club, [raised[0].id]),
        notify(
            db,
            raised.map(({ memberId }) => ({ ...notice, memberId })),
        ),
        announceMoney(db, club, raised),
    ]);
    return wholeList(raised.map((charge) => ({ ...sample, ...charge })));
};
