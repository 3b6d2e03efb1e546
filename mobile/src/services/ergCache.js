const logOf = (clubId) => ({ queryKey: ['erg', clubId, 'list'] });

export const listedErgResult = (queryClient, clubId, id) =>
    queryClient
        .getQueriesData(logOf(clubId))
        .flatMap(([, log]) => log?.pages ?? [])
        .flatMap((page) => page.items)
        .concat(queryClient.getQueryData(['erg', clubId, 'bests']) ?? [])
        .find((result) => result.id === id);

const revisePages = async (queryClient, clubId, revise) => {
    await queryClient.cancelQueries(logOf(clubId));
    queryClient.setQueriesData(
        logOf(clubId),
        (log) =>
            log && { ...log, pages: log.pages.map((page, index) => ({ ...page, items: revise(page.items, index) })) },
    );
};

export const hideErgResult = (queryClient, clubId, id) =>
    revisePages(queryClient, clubId, (items) => items.filter((item) => item.id !== id));

/** Shows a result as the server replied, so that it is there even if the signal goes before the next read. */
export const showErgResult = async (queryClient, clubId, result, { isNew } = {}) => {
    await revisePages(queryClient, clubId, (items, index) => {
        if (items.some(({ id }) => id === result.id)) {
            return items.map((item) => (item.id === result.id ? result : item));
        }
        if (!isNew || index > 0) return items;
        const later = items.filter(({ date }) => date > result.date);
        return [...later, result, ...items.slice(later.length)];
    });
    queryClient.setQueriesData({ queryKey: ['erg', clubId, 'result', result.id] }, result);
};
