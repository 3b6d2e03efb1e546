import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useClubScope } from '../context/MembershipContext';

/** The options of a query cached under `[topic, clubId, …]`. `read` is called with the club's id and request options. */
export const clubQuery = (clubId, [topic, ...rest], read, { params, ...options } = {}) => ({
    queryKey: [topic, clubId, ...rest, ...(params ? [params] : [])],
    queryFn: ({ signal, pageParam: cursor }) => read(clubId, { signal, params: { ...params, cursor } }),
    ...options,
});

export const useClubQuery = (key, read, options) => useQuery(clubQuery(useClubScope().clubId, key, read, options));

const itemsOf = ({ pages }) => pages.flatMap((page) => page.items);

/** A list that arrives a page at a time. Its `data` is the items so far. */
export const useClubPages = (key, readPage, options) =>
    useInfiniteQuery({
        initialPageParam: null,
        getNextPageParam: (page) => page.next,
        select: itemsOf,
        ...clubQuery(useClubScope().clubId, key, readPage, options),
    });

/** Query options for a search. The last results stay up meanwhile, and only the whole list is kept offline. */
export const searching = (search, params) => ({
    params: { ...params, search: search || undefined },
    placeholderData: keepPreviousData,
    meta: { keepOffline: !search },
});
