import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useClubScope } from '../context/MembershipContext';
import { readPushStanding, tappedPush } from '../services/push';
import { openNotice } from '../utils/noticeKinds';

/** Read afresh on each return to the app, since it is changed in the phone's own settings. */
export const usePushStanding = () =>
    useQuery({
        queryKey: ['pushStanding'],
        queryFn: readPushStanding,
        networkMode: 'always',
        staleTime: 0,
        meta: { keepOffline: false },
    }).data;

export const useTappedPushOpened = () => {
    const navigation = useNavigation();
    const { clubId } = useClubScope();
    const { about } = useStore(tappedPush);

    useEffect(() => {
        if (about?.clubId !== clubId) return;
        tappedPush.setState({ about: null });
        openNotice(navigation, about);
    }, [about, clubId, navigation]);
};
