import { ApiError, offlineError } from './ApiError';
import client from './client';

const ACKNOWLEDGE_MS = 15_000;

const asking = (event) => async (socket, payload) => {
    // Left to itself, Socket.IO would hold the event and send it whenever it next connects.
    if (!socket.connected) throw offlineError();
    const { ok, ...reply } = await socket
        .timeout(ACKNOWLEDGE_MS)
        .emitWithAck(event, payload)
        .catch(() => Promise.reject(offlineError()));
    if (!ok) throw new ApiError(reply);
    return reply;
};

export const emitMessage = asking('message:send');

export const emitReport = asking('message:report');

export const emitBlock = asking('user:block');

export const readOwnChannels = (clubId, options) => client.getAll(`/clubs/${clubId}/channels?view=own`, options);

export const readOversight = (clubId, options) => client.get(`/clubs/${clubId}/channels?view=oversight`, options);

export const readChannel = (clubId, id, options) => client.get(`/clubs/${clubId}/channels/${id}`, options);

export const readChannelMembers = (clubId, id, options) =>
    client.get(`/clubs/${clubId}/channels/${id}/members`, options);

export const readAllChannelMembers = (clubId, id, options) =>
    client.getAll(`/clubs/${clubId}/channels/${id}/members`, options);

export const readMessages = (clubId, id, options) => client.get(`/clubs/${clubId}/channels/${id}/messages`, options);

export const postChannel = (clubId, channel, options) => client.post(`/clubs/${clubId}/channels`, channel, options);

export const patchChannel = (clubId, { id, ...changes }) => client.patch(`/clubs/${clubId}/channels/${id}`, changes);

export const leaveChannel = (clubId, id, options) => client.post(`/clubs/${clubId}/channels/${id}/leave`, {}, options);

export const markThreadRead = (clubId, { id, upToSeq }) =>
    client.post(`/clubs/${clubId}/channels/${id}/read`, { upToSeq });

export const readBlocked = (clubId, options) => client.getAll(`/clubs/${clubId}/blocks`, options);

export const readReports = (clubId, options) => client.get(`/clubs/${clubId}/reports`, options);

export const patchReport = (clubId, { id, ...outcome }) => client.patch(`/clubs/${clubId}/reports/${id}`, outcome);
