const SLOT = 'device/calendarEvents';

const readEvents = () => JSON.parse(localStorage.getItem(SLOT)) ?? {};

export default {
    requestPermissions: async () => (localStorage.getItem('device/calendar') === 'refused' ? 'denied' : 'authorized'),
    fetchAllEvents: async (from, to) =>
        Object.values(readEvents()).filter(({ startDate, endDate }) => startDate < to && endDate > from),
    saveEvent: async (title, { id = crypto.randomUUID(), ...details }) => {
        const events = readEvents();
        localStorage.setItem(SLOT, JSON.stringify({ ...events, [id]: { ...events[id], ...details, id, title } }));
        return id;
    },
};
