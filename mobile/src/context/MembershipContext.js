import { createContext, useContext, useMemo } from 'react';
import { clubTime } from '../../../rules/clubTime';
import { may } from '../../../rules/permissions';

const MembershipContext = createContext(null);

// Apart from the membership, so that a change of balance does not redraw every row that shows a time.
const ScopeContext = createContext(null);

export const MembershipProvider = ({ membership, children }) => {
    const { id: memberId, clubId, timeZone } = membership;
    const scope = useMemo(() => ({ memberId, clubId, time: clubTime(timeZone) }), [memberId, clubId, timeZone]);
    return (
        <ScopeContext value={scope}>
            <MembershipContext value={membership}>{children}</MembershipContext>
        </ScopeContext>
    );
};

/** The member's entry in `/me` for the open club: roles, permissions, balance and the club's main settings. */
export const useMembership = () => useContext(MembershipContext);

/** `{memberId, clubId, time}` for the open club, or null outside one. */
export const useClubScope = () => useContext(ScopeContext);

export const useMay = (need) => may(useMembership(), need);
