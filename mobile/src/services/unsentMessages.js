import { createStore } from 'zustand';
import { emitMessage } from '../api/chat';
import { takeInMessage } from './chatUpdates';
import { showToast } from './toast';

/** The messages on their way now. It is not saved, so one that the app was closed on shows as not sent. */
export const inFlight = createStore(() => ({ ids: [] }));

let lastInLine = Promise.resolve();

/** The member's messages that their thread does not hold yet, kept in the account's cache under `queryKey`. */
export const unsentMessages = ({ socket, queryClient }, queryKey) => {
    const change = (rewrite) => queryClient.setQueryData(queryKey, (entries = []) => rewrite(entries));
    const note = (id, outcome) =>
        change((entries) => entries.map((entry) => (entry.id === id ? { ...entry, ...outcome } : entry)));
    const discard = ({ id }) => change((entries) => entries.filter((entry) => entry.id !== id));

    const deliver = async ({ id, channelId, body }) => {
        try {
            const message = await emitMessage(socket, { id, channelId, body });
            takeInMessage(queryClient, message);
            note(id, { seq: message.seq });
        } catch (error) {
            note(id, { refusal: error.code === 'offline' ? null : error.message });
            showToast('Message not sent.', 'It is kept in its conversation.', 'red');
        }
        inFlight.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    };

    /** Sending again under the same id stores one message. They leave one at a time, to arrive as they were typed. */
    const send = (message) => {
        inFlight.setState(({ ids }) => ({ ids: [...ids, message.id] }));
        discard(message);
        change((entries) => [{ ...message, createdAt: new Date().toISOString() }, ...entries]);
        lastInLine = lastInLine.then(() => deliver(message));
    };

    return { send, discard };
};
