import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { markNoticesRead, muteTopic, readNotices, readNoticeSettings, readUnreadNotices } from '../api/notices';
import { useClubPages, useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

const SETTINGS_KEY = ['noticeSettings'];

export const useNotices = () => useClubPages(['notices', 'list'], readNotices);

export const useUnreadNoticeCount = () => useClubQuery(['notices', 'unread'], readUnreadNotices).data?.count ?? 0;

export const useMarkNoticesRead = () => useSave(markNoticesRead, ['notices']);

export const useNoticeSettings = () =>
    useQuery({ queryKey: SETTINGS_KEY, queryFn: ({ signal }) => readNoticeSettings({ signal }) });

export const useMuteTopic = () => {
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: muteTopic,
        onSuccess: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
    });
};
