import { groundsBoat } from '../../../rules/damage.js';
import { found } from '../../support/refusal.js';
import { listHolders } from '../clubs/memberQueries.js';
import { notify } from '../notices/queries.js';
import { alterBoat } from './changeBoat.js';
import { findReport, insertReport, markReport, storePhoto } from './damageQueries.js';
import { damageNotice } from './fleetNotices.js';
import { lockBoat } from './queries.js';

const lockReport = async (db, club, id) => {
    const { boatId } = found(await findReport(db, club.id, id), 'damage report');
    const boat = await lockBoat(db, club.id, boatId);
    return { boat, report: await findReport(db, club.id, id) };
};

const actOn = (db, club, boat, report) =>
    alterBoat(db, club, boat, groundsBoat(report) && boat.status !== 'retired' ? { status: 'out_of_service' } : {});

export const reportDamage = async ({ db, club, member, body }) => {
    const boat = found(await lockBoat(db, club.id, body.boatId), 'boat');
    const report = await findReport(db, club.id, (await insertReport(db, member, body)).id);
    await actOn(db, club, boat, report);
    return report;
};

/** A report keeps its first photo, so an upload that is sent again tells nobody twice. */
export const attachPhoto = async ({ db, params, prepared: { club, photo } }) => {
    const { boat, report } = await lockReport(db, club, params.id);
    if (report.photoKey) return { photoKey: report.photoKey };

    const { photoKey } = await storePhoto(db, report.id, photo);
    const complete = { ...report, photoKey };
    await actOn(db, club, boat, complete);
    const managers = await listHolders(db, club.id, 'fleet.manage');
    await notify(
        db,
        managers.map((manager) => damageNotice(boat, complete, manager.id)),
    );
    return { photoKey };
};

export const moveReport = async ({ db, club, params, body: { status } }) => {
    const { boat, report } = await lockReport(db, club, params.id);
    const moved = { ...report, status };
    await markReport(db, report.id, status);
    await actOn(db, club, boat, moved);
    return moved;
};
