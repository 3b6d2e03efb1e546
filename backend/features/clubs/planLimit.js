import { FREE_PLAN_MEMBERS } from '../../../rules/clubs.js';
import { Refusal } from '../../support/refusal.js';
import { findClub } from './queries.js';

/** Needs the club's lock. */
export const requireRoomForOneMore = async (db, clubId) => {
    const { plan, memberCount } = await findClub(db, clubId);
    if (plan === 'free' && memberCount >= FREE_PLAN_MEMBERS) {
        throw new Refusal('plan_limit', `The club already has the ${FREE_PLAN_MEMBERS} members that its plan holds.`);
    }
};
