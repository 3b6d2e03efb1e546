import client from './client';

// On one bar of signal, a photo takes far longer than any other request.
const PHOTO_TIMEOUT_MS = 120_000;

export const readBoats = (clubId, options) => client.getAll(`/clubs/${clubId}/boats`, options);

export const saveBoat = (clubId, { id, ...boat }, options) =>
    id ? client.patch(`/clubs/${clubId}/boats/${id}`, boat) : client.post(`/clubs/${clubId}/boats`, boat, options);

export const readDiary = (clubId, options) => client.getAll(`/clubs/${clubId}/diary`, options);

export const readBookings = (clubId, options) => client.getAll(`/clubs/${clubId}/bookings`, options);

export const bookBoat = (clubId, booking, options) => client.post(`/clubs/${clubId}/bookings`, booking, options);

export const moveBooking = (clubId, { id, status }) => client.patch(`/clubs/${clubId}/bookings/${id}`, { status });

export const readDamageReports = (clubId, options) => client.get(`/clubs/${clubId}/damage`, options);

export const readDamageReport = (clubId, id, options) => client.get(`/clubs/${clubId}/damage/${id}`, options);

export const postDamageReport = (clubId, report, options) => client.post(`/clubs/${clubId}/damage`, report, options);

export const moveDamageReport = (clubId, { id, status }) => client.patch(`/clubs/${clubId}/damage/${id}`, { status });

export const readDamagePhoto = (id, options) =>
    client.get(`/damage/${id}/photo`, { ...options, timeout: PHOTO_TIMEOUT_MS });

export const postDamagePhoto = (id, uri, options) => {
    const form = new FormData();
    form.append('photo', { uri, name: 'damage.jpg', type: 'image/jpeg' });
    const headers = { 'Content-Type': 'multipart/form-data' };
    return client.post(`/damage/${id}/photo`, form, { ...options, headers, timeout: PHOTO_TIMEOUT_MS });
};
