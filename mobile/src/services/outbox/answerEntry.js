/** The outbox entry for a tap, with what the member could see at that moment. */
export const answerEntry = (session, { state, reason }, label) => ({
    kind: 'answer',
    subject: session.id,
    clubId: session.clubId,
    label,
    body: {
        state,
        reason,
        tappedAt: new Date().toISOString(),
        seenVersion: session.myAnswer.version,
        seenFeePence: session.feePence,
        seenStart: session.start,
    },
});

/** Undo is an answer of its own, since the one that it takes back may already have arrived. */
export const restoring = ({ state, reason }) => ({ state: state ?? 'withdrawn', reason });
