import { clubTime } from '../../rules/clubTime.js';
import { overlaps } from '../../rules/spans.js';
import { freeUses, insertUses, listClashes } from '../features/fleet/diaryQueries.js';
import { Refusal } from '../support/refusal.js';

const clashAmong = (uses) =>
    uses.find((use) => uses.some((other) => other !== use && other.boatId === use.boatId && overlaps(use, other)));

/** Enters or moves `uses` in the diaries of `boats`, which are locked, or refuses and names the time that is taken. */
export const reserveBoats = async (db, club, boats, uses) => {
    await freeUses(
        db,
        uses.map((use) => use.id),
    );
    const [clash = clashAmong(uses)] = await listClashes(db, uses);
    if (clash) {
        const { name } = boats.find((boat) => boat.id === clash.boatId);
        const { shortDay, span } = clubTime(club.timeZone);
        throw new Refusal(
            'overlap',
            `That overlaps: ${name} is already taken on ${shortDay(clash.start)}, ${span(clash.start, clash.end)}.`,
        );
    }
    await insertUses(db, uses);
};
