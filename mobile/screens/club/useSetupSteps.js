import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { hasPosition } from '../../../rules/position';
import { useClubScope } from '../../src/context/MembershipContext';
import { useClub, useOverview } from '../../src/hooks/club';
import { usePreference } from '../../src/hooks/usePreference';
import { shareJoiningLink } from '../../src/services/share';
import { openInTab } from '../../src/utils/openInTab';

const stepsFor = (club, overview, navigation) =>
    [
        {
            icon: 'calendar-outline',
            title: 'Plan your first session',
            detail: 'It can repeat every week',
            isDone: overview.hasSessions,
            onPress: () => navigation.navigate('SessionEditor', {}),
        },
        {
            icon: 'boat-outline',
            title: 'Add your boats',
            detail: 'For crews, bookings and damage',
            isDone: overview.hasBoats,
            onPress: () => openInTab(navigation, 'Fleet'),
        },
        {
            icon: 'card-outline',
            title: 'Enter bank details',
            detail: 'So members know where to pay',
            isDone: Boolean(club.accountNo),
            onPress: () => navigation.navigate('ClubSettings', { sheet: 'bank' }),
        },
        overview.hasWeather && {
            icon: 'location-outline',
            title: 'Place the boathouse',
            detail: 'For the wind and weather on Home',
            isDone: hasPosition(club),
            onPress: () => navigation.navigate('ClubSettings', { sheet: 'position' }),
        },
        {
            icon: 'person-add-outline',
            title: 'Invite your rowers',
            detail: 'Send them the joining link',
            isDone: club.memberCount > 1,
            onPress: () => shareJoiningLink(club),
        },
        {
            icon: 'shield-checkmark-outline',
            title: 'Name a safeguarding officer',
            detail: 'Open a member and give them the role',
            isDone: overview.roleCounts.safeguarding > 0,
            onPress: () => navigation.navigate('Members'),
        },
    ].filter(Boolean);

/** What an owner has `left` to set up. Null once it is all done, or they have chosen to `hide` it. */
export const useSetupSteps = () => {
    const navigation = useNavigation();
    const club = useClub().data;
    const { data: overview, refetch } = useOverview();
    const [isHidden, setHidden] = usePreference(`setupHidden/${useClubScope().clubId}`);
    // Sessions and boats are added on screens that know nothing of this list.
    useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

    const steps = club && overview && !isHidden ? stepsFor(club, overview, navigation) : [];
    const left = steps.filter((step) => !step.isDone).map(({ isDone, ...row }) => row);
    if (left.length === 0) return null;
    return { left, done: steps.length - left.length, total: steps.length, hide: () => void setHidden(true) };
};
