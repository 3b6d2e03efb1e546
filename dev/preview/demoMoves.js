/** Opens one of the demo's sessions by way of the calendar. */
export const openSession = async (phone, { time }, session) => {
    await phone.openTab('Calendar');
    if (!time.at(session.start).isSame(time.at(), 'month')) await phone.tap('Next month');
    await phone.choose(new RegExp(`^${time.at(session.start).format('dddd D MMMM')},`));
    await phone.page
        .getByRole('button', { name: `${time.clock(session.end)} ${session.title}` })
        .first()
        .click();
    await phone.see('Session');
};

export const scrollTo = (phone, text) =>
    phone.page
        .getByText(text, { exact: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'start', container: 'nearest' }));
