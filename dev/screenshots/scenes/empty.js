const inNewClub = (tab, ...taps) => ({
    as: 'ruth',
    go: async (phone) => {
        await phone.openTab(tab);
        await phone.tapEach(...taps);
        await phone.seeNo('Loading');
    },
});

export default {
    calendar: inNewClub('Calendar'),
    erg: inNewClub('Erg'),
    fleet: inNewClub('Fleet'),
    payments: inNewClub('Club', /^Payments/),
    treasury: inNewClub('Club', /^Treasury/),
    news: inNewClub('Club', /^Club news/),
    reports: inNewClub('Club', /^Reports/),
    messages: inNewClub('Home', 'Messages'),
    inbox: inNewClub('Home', 'Inbox'),
};
