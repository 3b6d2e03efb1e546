import { deletePost, readNews, readPost, savePost } from '../api/news';
import { useClubPages, useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

export const useNews = () => useClubPages(['news', 'list'], readNews, { params: { limit: 20 } });

/** A post that is in the list opens at once, with or without signal. */
export const useNewsPost = (id) => {
    const list = useNews();
    return useClubQuery(['news', id], (clubId, options) => readPost(clubId, id, options), {
        initialData: list.data?.find((post) => post.id === id),
        initialDataUpdatedAt: list.dataUpdatedAt,
    });
};

export const useSavePost = () => useSave(savePost, ['news']);

export const useDeletePost = () => useSave(deletePost, ['news']);
