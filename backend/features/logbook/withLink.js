import pRetry, { AbortError } from 'p-retry';
import { Refusal } from '../../support/refusal.js';
import { eraseLink, findLink, leaseLink, releaseLink, saveSealedTokens } from './queries.js';

const WAIT_FOR_TURN = { retries: 150, minTimeout: 100, factor: 1, randomize: true };

const notConnected = () => new Refusal('not_connected', 'Your logbook is not connected. Connect it, then try again.');

const takeTurn = (db, userId) =>
    pRetry(async () => {
        const link = await leaseLink(db, userId);
        if (link) return link;
        throw (await findLink(db, userId)) ? new Error('The logbook link is in use.') : new AbortError(notConnected());
    }, WAIT_FOR_TURN);

// A fault in our own client settings is no reason to disconnect the member.
const isRevoked = ({ status, reply }) => [400, 401].includes(status) && reply?.error !== 'invalid_client';

// Refreshing spends the old token, so the new one is saved before it is used.
const refreshTokens = async ({ db, gateways }, link) => {
    const sealedTokens = await gateways.logbook.refresh(link.sealedTokens).catch(async (error) => {
        if (!isRevoked(error)) throw new Error(`The tokens could not be refreshed. ${error.message}`);
        await db.transaction((transaction) => eraseLink(transaction, link.id));
        throw notConnected();
    });
    await saveSealedTokens(db, link.id, sealedTokens);
    return { ...link, sealedTokens };
};

/** Runs `work(link)` with the sole use of an account's logbook, and once more with fresh tokens after a 401. */
export const withLink = async ({ db, gateways }, userId, work) => {
    if (!gateways.logbook) throw notConnected();
    const link = await takeTurn(db, userId);
    try {
        return await work(link);
    } catch (error) {
        if (error.status !== 401) throw error;
        return await work(await refreshTokens({ db, gateways }, link));
    } finally {
        await releaseLink(db, link.id);
    }
};
