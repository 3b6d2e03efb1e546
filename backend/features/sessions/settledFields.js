import { invalid } from '../../support/refusal.js';
import { findMember } from '../clubs/memberQueries.js';
import { listSquads } from './queries.js';

/** Checks the coach, and spells the squad as the club already does. */
export const settledFields = async (db, clubId, fields) => {
    if (fields.coachId && (await findMember(db, clubId, fields.coachId))?.status !== 'active') {
        throw invalid({ coachId: "Choose a coach from the club's members." });
    }
    if (!fields.squad) return fields;
    const known = (await listSquads(db, clubId)).find((name) => name.toLowerCase() === fields.squad.toLowerCase());
    return { ...fields, squad: known ?? fields.squad };
};
