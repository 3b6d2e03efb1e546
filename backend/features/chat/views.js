// Safeguarding records keep the name of someone who has deleted their account.
const nameOf = (person, asOfficer) => (asOfficer && person.keptName) || person.name;

export const messageView = ({ id, channelId, seq, authorId, body, overseen, createdAt }, author, asOfficer) => ({
    id,
    channelId,
    seq,
    authorId,
    authorName: nameOf(author, asOfficer),
    authorRoles: author.roles,
    body,
    overseen,
    createdAt,
});

export const channelView = ({ couple, latest, fromSeq, lastOverseenSeq, ...channel }, reader) => {
    const others = couple?.filter((person) => person.id !== reader.id);
    const partner = others?.length === 1 ? others[0] : null;
    return {
        ...channel,
        conversationSid: channel.id,
        name: channel.name ?? others.map((person) => nameOf(person, channel.oversight)).join(' and '),
        overseen: channel.hasJunior || lastOverseenSeq > 0,
        partner: partner && { id: partner.id, hasLeft: partner.status !== 'active' },
        lastMessage: latest && {
            id: latest.id,
            authorId: latest.authorId,
            authorName: nameOf(latest, channel.oversight),
            body: latest.body,
        },
    };
};
