import { randomUUID } from 'node:crypto';
import { whyUnavailable } from '../../../rules/boats.js';
import { clubTime } from '../../../rules/clubTime.js';
import { occupantsOf, placesIn, seatName } from '../../../rules/crews.js';
import { announceSessions } from '../../live/announce.js';
import { reserveBoats } from '../../steps/reserveBoats.js';
import { found, invalid, Refusal } from '../../support/refusal.js';
import { listAnswers } from '../attendance/queries.js';
import { freeUses } from '../fleet/diaryQueries.js';
import { lockBoats } from '../fleet/queries.js';
import { notify } from '../notices/queries.js';
import { eraseCrews, listCrews, saveCrews } from './queries.js';

const hasRepeats = (values) => new Set(values).size < values.length;

const membersIn = (crews) => crews.flatMap(occupantsOf).map((occupant) => occupant.memberId);

/** A crew whose boat has become unavailable can still lose people, but nobody more is put in it. */
const requireFit = (crew, boat, before) => {
    const seats = occupantsOf(crew).map((occupant) => occupant.seat);
    const addsNobody = before?.boatId === boat.id && membersIn([crew]).every((id) => membersIn([before]).includes(id));
    if (whyUnavailable(boat) && !addsNobody) throw new Refusal('boat_unavailable', whyUnavailable(boat));
    if (hasRepeats(seats) || seats.some((seat) => !placesIn(boat.class).includes(seat))) {
        throw invalid({ seats: `Those seats do not fit ${boat.name}.` });
    }
};

const requireSeatable = async (db, session, memberIds) => {
    const answers = await listAnswers(db, [session.id]);
    const coming = new Set(answers.filter(({ state }) => state === 'signed_up').map(({ memberId }) => memberId));
    if (!memberIds.every((id) => coming.has(id))) {
        throw new Refusal('not_signed_up', 'Only members who are signed up can be seated.');
    }
    if (hasRepeats(memberIds)) {
        throw new Refusal('already_seated', 'Someone in this crew already has a seat in this session.');
    }
};

const placesByMember = (crews) =>
    new Map(crews.flatMap((crew) => occupantsOf(crew).map(({ memberId, seat }) => [memberId, { ...crew, seat }])));

const noticesOfMoves = (session, before, after) => {
    const outing = `${session.title}, ${clubTime(session.timeZone).dayAndClock(session.start)}`;
    return [...new Set([...before.keys(), ...after.keys()])].flatMap((memberId) => {
        const [was, now] = [before.get(memberId), after.get(memberId)];
        if (was?.boatId === now?.boatId && was.seat === now.seat) return [];
        return {
            memberId,
            kind: 'seat_assigned',
            title: now ? `${seatName(now.boatClass, now.seat)} in ${now.boatName}` : `No longer in ${was.boatName}`,
            body: now ? `Your place for ${outing}.` : `You are still signed up for ${outing}.`,
            subject: { sessionId: session.id, boatId: (now ?? was).boatId },
        };
    });
};

/**
 * Adds or changes `crews` and removes others in one step, so that people and boats can swap between them.
 * The second argument is the locked session with its crews so far. Gives all of its crews as they now are.
 */
export const arrangeCrews = async ({ db, club }, { session, crews: before }, { crews = [], removedIds = [] }) => {
    const wanted = crews.map((crew) => ({ id: randomUUID(), ...crew, start: session.start, end: session.end }));
    const goneIds = before.map(({ id }) => id).filter((id) => removedIds.includes(id));
    const touchedIds = [...goneIds, ...wanted.map(({ id }) => id)];
    if (hasRepeats(touchedIds)) throw invalid({ crews: 'List each crew once.' });

    const boatIds = wanted.map((crew) => crew.boatId);
    const boats = await lockBoats(db, club.id, boatIds);
    for (const crew of wanted) {
        const boat = boats.find(({ id }) => id === crew.boatId);
        const asItWas = before.find(({ id }) => id === crew.id);
        requireFit(crew, found(boat, 'boat'), asItWas);
    }
    await requireSeatable(db, session, membersIn([...wanted, ...before.filter(({ id }) => !touchedIds.includes(id))]));

    await Promise.all([freeUses(db, goneIds), eraseCrews(db, goneIds)]);
    await reserveBoats(db, club, boats, wanted);
    await saveCrews(db, session.id, wanted);
    const after = await listCrews(db, session.id);
    if (session.status === 'scheduled') {
        await notify(db, noticesOfMoves(session, placesByMember(before), placesByMember(after)));
    }
    announceSessions(db, [session]);
    return after;
};
