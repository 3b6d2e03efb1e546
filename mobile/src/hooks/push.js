import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useClubScope } from '../context/MembershipContext';
import { readPushStanding, tappedPush } from '../services/push';
import { openNotice } from '../utils/noticeKinds';
import { useMe } from './account';
import { useActiveMemberships, useSwitchClub } from './memberships';

/** Read afresh on each return to the app, since it is changed in the phone's own settings. */
export const usePushStanding = () =>
    useQuery({
        queryKey: ['pushStanding'],
        queryFn: readPushStanding,
        networkMode: 'always',
        staleTime: 0,
        meta: { keepOffline: false },
    }).data;

/** Opens what a tapped notification is about, by way of its club. */
export const useTappedPushOpened = () => {
    const navigation = useNavigation();
    const switchClub = useSwitchClub();
    const { isFetching } = useMe();
    const { about } = useStore(tappedPush);
    const isForOpenClub = useClubScope().clubId === about?.clubId;
    const isForMyClub = useActiveMemberships().some(({ clubId }) => clubId === about?.clubId);

    useEffect(() => {
        if (isForOpenClub) openNotice(navigation, about);
        else if (isForMyClub) return void switchClub(about.clubId);
        // A welcome can arrive before this phone knows that its member was approved.
        if (about && (isForOpenClub || !isFetching)) tappedPush.setState({ about: null });
    }, [about, isForOpenClub, isForMyClub, isFetching, navigation, switchClub]);
};
