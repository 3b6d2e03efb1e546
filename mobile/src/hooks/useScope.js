import { useState } from 'react';
import { readReach } from '../api/sessions';
import { useClubQuery } from './useClubQuery';

const reachOfOne = ({ attendance, signedUpCount, fees }) => ({
    sessionCount: 1,
    answeredCount: Math.min(attendance.length, 1),
    mostSignedUp: signedUpCount,
    names: attendance.filter(({ state }) => state === 'signed_up').map(({ name }) => name),
    fees,
});

/** The choice between "this one" and "this and later", with the query of who and what it would `reach`. */
export const useScope = (session) => {
    const [value, onChange] = useState('one');
    const later = useClubQuery(
        ['session', session.id, 'reach'],
        (clubId, options) => readReach(clubId, session.id, options),
        { enabled: value === 'later', gcTime: 0, staleTime: 0, meta: { keepOffline: false } },
    );
    return { value, onChange, reach: value === 'later' ? later : { data: reachOfOne(session) } };
};
