import { useState } from 'react';
import { emptyPlaces, moveMember } from '../../../rules/lineUp';
import { useDragging } from './useDragging';

export const BANK = 'bank';

/**
 * Seats people in the open `crew` of a draft, by dragging or by two taps. A tap is on a spot: a `{memberId}` on the
 * bank, or a `{crewId, seat}` with its occupant's `memberId`, if any. The first spot is `held` until the second.
 */
export const useSeating = ({ crews, setCrews, people }, crew, boatClass) => {
    const [tapped, hold] = useState(null);
    const held = tapped && (tapped.memberId ? people[tapped.memberId] : tapped.crewId === crew?.id) ? tapped : null;

    const move = (memberId, to) => {
        setCrews(moveMember(crews, memberId, to));
        hold(null);
    };
    const dragging = useDragging((person, target) =>
        move(person.id, target === BANK ? null : { crewId: crew.id, seat: target }),
    );

    const isHeld = (spot) => Boolean(held) && held.memberId === spot.memberId && held.seat === spot.seat;

    // Filling an empty seat moves on to the next, so a whole boat takes one tap a person.
    const fillHeldSeat = (memberId) => {
        move(memberId, held);
        if (held.memberId) return;
        const empty = emptyPlaces(crew, boatClass);
        const seat = empty[empty.indexOf(held.seat) + 1];
        if (seat !== undefined) hold({ crewId: crew.id, seat });
    };

    const tap = (spot) => {
        if (isHeld(spot)) hold(null);
        else if (held?.memberId && spot.crewId) move(held.memberId, spot);
        else if (held?.crewId && spot.memberId) fillHeldSeat(spot.memberId);
        else hold(spot);
    };

    return { dragging, held, isHeld, tap, unseat: () => move(held.memberId, null), letGo: () => hold(null) };
};
