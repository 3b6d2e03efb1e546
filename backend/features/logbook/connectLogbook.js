// OAuth: the app opens START_PATH in the browser, which goes on to the logbook and comes back to RETURN_PATH.
import { smallPage } from '../../http/page.js';
import { Reply } from '../../http/reply.js';
import { Refusal } from '../../support/refusal.js';
import { randomToken } from '../../support/secrets.js';
import { saveLink, saveRequest, spendRequest } from './queries.js';

export const START_PATH = '/logbook/start';
export const RETURN_PATH = '/logbook/callback';

const requireLogbook = ({ logbook }) => {
    if (!logbook) throw new Refusal('not_set_up', 'The Concept2 logbook is not set up on this server.');
    return logbook;
};

const notConnectedPage = (text, status = 400) => smallPage({ title: 'Logbook not connected', text, status });

const expiredPage = () => notConnectedPage('This link has expired. Start again from Settings in the app.');

export const beginConnecting = async ({ db, gateways, settings, account, body }) => {
    requireLogbook(gateways);
    const state = randomToken();
    await saveRequest(db, { ...body, userId: account.id, state });
    return { url: `${settings.publicUrl}${START_PATH}?state=${state}` };
};

// Concept2 does not promise to hand `state` back, so the browser carries it in a cookie too.
export const leaveForLogbook = ({ gateways, settings, query: { state } }) => {
    if (!gateways.logbook) return expiredPage();
    const secure = settings.publicUrl.startsWith('https:') ? '; Secure' : '';
    return new Reply({
        status: 302,
        headers: {
            Location: gateways.logbook.approvalUrl(settings.publicUrl + RETURN_PATH, state),
            'Set-Cookie': `logbook_state=${state}; Max-Age=900; HttpOnly; SameSite=Lax${secure}`,
        },
    });
};

export const finishConnecting = async ({ db, gateways: { logbook }, settings, log, request, query }) => {
    const state = query.state ?? /\blogbook_state=([\w-]+)/.exec(request.get('Cookie'))?.[1];
    const asked = logbook && state && (await spendRequest(db, state));
    if (!asked) return expiredPage();
    if (!query.code) return notConnectedPage('You did not give Stakeboat access, so nothing has changed.', 200);

    try {
        const sealedTokens = await logbook.exchange(query.code, settings.publicUrl + RETURN_PATH);
        const username = await logbook.readUsername(sealedTokens);
        await db.transaction((transaction) => saveLink(transaction, { ...asked, username, sealedTokens }));
        return smallPage({ title: 'Logbook connected', text: `Stakeboat can now send your results to ${username}.` });
    } catch (err) {
        log.warn({ err }, 'A logbook could not be connected');
        return notConnectedPage('Concept2 did not confirm it. Try again from Settings in the app.');
    }
};
