// A card processor that takes no real money: a hosted checkout page, and signed confirmations.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { listen } from '../listen.js';
import { checkoutPage } from './checkoutPage.js';
import { SIGNATURE_HEADER, signatureOf } from './signature.js';

// The module that CARD_GATEWAY names holds this run's address and secret, so any server process can load it.
const writeAdapter = async (folder, account) => {
    const path = join(folder, 'adapter.mjs');
    const source = JSON.stringify(new URL('adapter.js', import.meta.url));
    await writeFile(path, `export default (await import(${source})).createAdapter(${JSON.stringify(account)});`);
    return path;
};

export default async () => {
    const secret = randomUUID();
    const checkouts = new Map();
    const app = express();
    const { url, stop } = await listen(app);

    /** Sends the confirmation for the checkout at `page`, and gives the server's status. Tests pass `changes`. */
    const confirm = async (page, { signedWith = secret, ...changes } = {}) => {
        const { confirmUrl, paymentId, reference, amountPence } = checkouts.get(page);
        const body = JSON.stringify({ outcome: 'paid', paymentId, reference, amountPence, ...changes });
        const headers = { 'Content-Type': 'application/json', [SIGNATURE_HEADER]: signatureOf(body, signedWith) };
        return (await fetch(confirmUrl, { method: 'POST', headers, body })).status;
    };

    app.post('/checkouts', express.json(), (request, response) => {
        if (request.get('Authorization') !== `Bearer ${secret}`) return response.sendStatus(401);
        const paymentId = randomUUID();
        const page = `${url}/pay/${paymentId}`;
        checkouts.set(page, { ...request.body, paymentId });
        return response.json({ url: page });
    });

    app.all('/pay/:id', express.urlencoded(), async (request, response) => {
        const page = url + request.path;
        const checkout = checkouts.get(page);
        if (!checkout) return response.sendStatus(404);

        const outcome = request.body?.outcome;
        if (checkout.outcome !== 'paid' && ['paid', 'declined'].includes(outcome)) {
            checkout.outcome = outcome;
            await confirm(page, { outcome });
        }
        const hasLeft = checkout.outcome === 'paid' || outcome === 'abandoned';
        return hasLeft ? response.redirect(303, checkout.returnUrl) : response.send(checkoutPage(checkout));
    });

    const folder = await mkdtemp(join(tmpdir(), 'stakeboat-card-'));
    return {
        settings: { CARD_GATEWAY: await writeAdapter(folder, { url, secret }) },
        confirm,
        stop: () => Promise.all([stop(), rm(folder, { recursive: true })]),
    };
};
