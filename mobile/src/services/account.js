import { focusManager, onlineManager } from '@tanstack/react-query';
import { v4 as newKey } from 'uuid';
import { openCache, readAgain } from './cache';
import { followChat } from './chatUpdates';
import { connection } from './connection';
import { followUpdates } from './liveUpdates';
import { answerKind } from './outbox/answerKind';
import { damageKind } from './outbox/damageKind';
import { ergKind } from './outbox/ergKind';
import { openOutbox } from './outbox/openOutbox';
import { openSocket } from './socket';
import { storage } from './storage';

const PROBE_MS = 10_000;

/** Everything on the phone that belongs to one signed-in account: its cache, its outbox and its socket. */
export const openAccount = async ({ accountId, token }) => {
    const cache = await openCache(accountId);
    const { queryClient } = cache;
    const kinds = {
        answer: answerKind(cache),
        damage: damageKind(cache),
        erg: ergKind(cache),
    };
    const outbox = await openOutbox({ storage, accountId, kinds, newKey });

    const checkAccount = () => queryClient.invalidateQueries({ queryKey: ['me'] }, { cancelRefetch: false });
    const { socket, reconnectNow, close: closeSocket } = openSocket(token, checkAccount);
    followUpdates(socket, queryClient);
    followChat(socket, queryClient);
    socket.on('connect', outbox.send);

    const probe = setInterval(() => connection.getState().serverReplied || checkAccount(), PROBE_MS);
    const stopNetwork = onlineManager.subscribe((isOnline) => {
        if (!isOnline) return;
        outbox.send();
        reconnectNow();
        readAgain(queryClient);
    });
    const stopForeground = focusManager.subscribe((isInFront) => {
        if (!isInFront) return;
        outbox.send();
        if (!socket.connected) reconnectNow();
    });
    outbox.send();

    const close = () => {
        clearInterval(probe);
        for (const stop of [stopNetwork, stopForeground, outbox.close, closeSocket, cache.close]) stop();
    };
    return { accountId, token, queryClient, outbox, socket, close };
};
