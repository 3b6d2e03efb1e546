export const ACTION_WORDS = {
    'boats.book': { title: 'Book boats', detail: 'While the club has booking on' },
    'sessions.manage': { title: 'Run sessions', detail: 'Create, edit and cancel, and see replies' },
    'crews.manage': { title: 'Build crews', detail: 'Choose boats and seats' },
    'channels.manage': { title: 'Make channels', detail: 'And choose who is in them' },
    'fleet.manage': { title: 'Manage the fleet', detail: 'Boats, damage and all bookings' },
    'news.post': { title: 'Post news', detail: 'And edit or delete any post' },
    'challenge.start': { title: 'Start a globe challenge', detail: "Choose the club's next route" },
    'payments.manage': { title: 'Manage payments', detail: "See and change everyone's money" },
    'safeguarding.review': { title: 'Oversee juniors', detail: 'Read their conversations, and reports' },
    'members.manage': { title: 'Manage members', detail: 'Approve, remove and see details' },
};
