/** A topic with `needs` is offered only to those who hold one of the actions. */
export const TOPIC_WORDS = {
    sessions: { icon: 'calendar-outline', title: 'Sessions', detail: 'Yours is cancelled or moved' },
    crews: { icon: 'people-outline', title: 'Crews', detail: 'You are given a seat, or moved' },
    messages: { icon: 'chatbubble-ellipses-outline', title: 'Messages', detail: 'Channels and direct messages' },
    news: { icon: 'megaphone-outline', title: 'Club news', detail: 'Each new post' },
    fleet: { icon: 'boat-outline', title: 'Boats', detail: 'Damage and cancelled bookings' },
    payments: { icon: 'wallet-outline', title: 'Payments', detail: 'Charges, receipts and reminders' },
    challenges: { icon: 'earth-outline', title: 'Globe challenge', detail: 'The club finishes a route' },
    membership: { icon: 'person-add-outline', title: 'Membership', detail: 'Joining, and your details' },
    coaching: {
        icon: 'clipboard-outline',
        title: 'Coaching',
        detail: 'Absences and gaps in crews',
        needs: ['sessions.manage', 'crews.manage'],
    },
    safeguarding: {
        icon: 'shield-checkmark-outline',
        title: 'Safeguarding',
        detail: "Reports and juniors' conversations",
        needs: ['safeguarding.review'],
    },
};
