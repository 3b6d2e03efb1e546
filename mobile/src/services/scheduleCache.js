import { readAgain } from './cache';

// Lists of sessions are cached under ['sessions', clubId, …] and details under ['session', clubId, id].
const TOUCHED_BY_ANY_SESSION = ['sessions', 'squads', 'me', 'payments', 'diary'];

const whatShows = (sessionIds) => ({
    predicate: ({ queryKey: [topic, , id] }) =>
        topic === 'session' ? sessionIds.includes(id) : TOUCHED_BY_ANY_SESSION.includes(topic),
});

export const readSessionsAgain = (queryClient, sessionIds) => readAgain(queryClient, whatShows(sessionIds));

/** The freshest copy of a session in any cached list, without its attendees and crews. */
export const listedSession = (queryClient, clubId, id) =>
    queryClient
        .getQueryCache()
        .findAll({ queryKey: ['sessions', clubId] })
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .flatMap((query) => query.state.data ?? [])
        .find((session) => session.id === id);

const withoutMember = (crew, memberId) => ({
    ...crew,
    seats: crew.seats.filter((seat) => seat.memberId !== memberId),
    ...(crew.coxId === memberId && { coxId: null, coxName: null }),
});

const answered = (session, member, { myAnswer, myCharge, signedUpCount }) => {
    const stays = myAnswer.state === 'signed_up';
    const others = session.attendance?.filter((answer) => answer.memberId !== member.id);
    return {
        ...session,
        myAnswer,
        myCharge,
        signedUpCount,
        mySeat: stays ? session.mySeat : null,
        attendance: others?.concat({ ...myAnswer, memberId: member.id, name: member.name }),
        crews: stays ? session.crews : session.crews?.map((crew) => withoutMember(crew, member.id)),
    };
};

/** Shows what the server replied to an answer, unless a later read has already said more. Gives whether it was news. */
export const showAnswerFigures = async (queryClient, { clubId, sessionId }, figures) => {
    await queryClient.cancelQueries(whatShows([sessionId]));
    const me = queryClient.getQueryData(['me']);
    const member = me?.memberships.find((membership) => membership.clubId === clubId);
    if (!member) return false;

    let isNews = true;
    const update = (session) => {
        if (session.id !== sessionId) return session;
        if (session.myAnswer.version < figures.myAnswer.version) return answered(session, member, figures);
        isNews = false;
        return session;
    };
    queryClient.setQueriesData({ queryKey: ['sessions', clubId] }, (sessions) => sessions?.map(update));
    queryClient.setQueryData(['session', clubId, sessionId], (session) => session && update(session));

    if (isNews) {
        const paid = { ...member, balancePence: figures.balancePence };
        queryClient.setQueryData(['me'], {
            ...me,
            memberships: me.memberships.map((each) => (each === member ? paid : each)),
        });
    }
    return isNews;
};
