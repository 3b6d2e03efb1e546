import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useClubScope } from '../src/context/MembershipContext';
import { useMe } from '../src/hooks/account';
import { useActiveMemberships, useOpenedLink, useSwitchClub } from '../src/hooks/memberships';
import { forgetLink } from '../src/services/openedLink';
import { showToast } from '../src/services/toast';

/** Takes whoever is signed in to the place that a link names, by way of its club. */
const LinkFollower = () => {
    const navigation = useNavigation();
    const link = useOpenedLink();
    const switchClub = useSwitchClub();
    const { data: me, isFetching } = useMe();
    const isInOpenClub = useClubScope()?.clubId === link?.clubId;
    const isInMyClub = useActiveMemberships().some(({ clubId }) => clubId === link?.clubId);

    useEffect(() => {
        if (!link || !me) return;
        const open = (screen, params) => {
            forgetLink();
            navigation.dispatch(StackActions.push(screen, params));
        };
        if (link.code) open('JoinClub', { code: link.code });
        else if (isInOpenClub) open('Session', { sessionId: link.sessionId });
        else if (isInMyClub) switchClub(link.clubId);
        else if (!isFetching) {
            forgetLink();
            showToast('Members only.', 'That session is in a club that you have not joined.', 'red');
        }
    }, [link, isInOpenClub, isInMyClub, isFetching, me, navigation, switchClub]);

    return null;
};

export default LinkFollower;
