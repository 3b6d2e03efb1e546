import moment from 'moment';
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

// Its link marks an event as ours. Looking a month either way finds a session that has since been moved.
const findEvent = async ({ start, end }, link) => {
    const nearby = await CalendarEvents.fetchAllEvents(
        moment(start).subtract(1, 'month').toISOString(),
        moment(end).add(1, 'month').toISOString(),
    );
    return nearby.find(({ notes, description }) => (notes || description)?.includes(link));
};

// iOS has a default calendar. On Android the library would assume one numbered 1.
const whereToSave = async () => {
    if (Platform.OS !== 'android') return {};
    const writable = (await CalendarEvents.findCalendars()).filter((calendar) => calendar.allowsModifications);
    const calendar = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
    return calendar && { calendarId: calendar.id };
};

/** Puts a session in the phone's calendar, once. Gives 'added', 'updated', or null when no calendar is open to us. */
export const addToCalendar = async (session, link) => {
    if ((await CalendarEvents.requestPermissions()) !== 'authorized') return null;
    const existing = await findEvent(session, link);
    const target = existing ? { id: existing.id } : await whereToSave();
    if (!target) return null;

    await CalendarEvents.saveEvent(session.title, {
        ...target,
        startDate: moment(session.start).toISOString(),
        endDate: moment(session.end).toISOString(),
        location: session.place ?? '',
        ...(!existing && { notes: link, description: link }),
    });
    return existing ? 'updated' : 'added';
};
