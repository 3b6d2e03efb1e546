import { markNoticesRead, readNotices, readUnreadNotices } from '../api/notices';
import { useClubPages, useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

export const useNotices = () => useClubPages(['notices', 'list'], readNotices);

export const useUnreadNoticeCount = () => useClubQuery(['notices', 'unread'], readUnreadNotices).data?.count ?? 0;

export const useMarkNoticesRead = () => useSave(markNoticesRead, ['notices']);
