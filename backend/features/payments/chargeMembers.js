import { clubTime } from '../../../rules/clubTime.js';
import { pounds } from '../../../rules/money.js';
import { wholeList } from '../../database/paging.js';
import { notFound } from '../../support/refusal.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { notify } from '../notices/queries.js';
import { findCharges, raiseCharges } from './queries.js';
import { announceMoney } from './tellOfMoney.js';
import { listChargeable } from './treasuryQueries.js';

const lockPayers = async (db, club, { everyone, memberIds }) => {
    const ids = everyone ? await listChargeable(db, club) : memberIds;
    const payers = (await lockMembers(db, club.id, ids)).filter(({ status }) => status === 'active');
    if (!everyone && payers.length < ids.length) throw notFound('member');
    return payers;
};

export const chargeMembers = async ({ db, club, body }) => {
    const { kind, description, amountPence, dueDate } = body;
    const payers = await lockPayers(db, club, body);
    const charges = payers.map(({ id }) => ({
        clubId: club.id,
        memberId: id,
        kind,
        description,
        amountPence,
        dueDate,
    }));
    const notice = {
        kind: 'charge_raised',
        title: `${pounds(amountPence)} to pay`,
        body: `${description}, due ${clubTime(club.timeZone).shortDay(dueDate)}`,
    };

    const [ids] = await Promise.all([
        raiseCharges(db, charges),
        notify(
            db,
            payers.map(({ id }) => ({ ...notice, memberId: id })),
        ),
        announceMoney(db, club, charges),
    ]);
    return wholeList(await findCharges(db, club, ids));
};
