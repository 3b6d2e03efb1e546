import { once } from 'node:events';
import { z } from 'zod';
import { id, pence, text } from '../../rules/fields.js';
import { loadAdapter } from '../support/loadAdapter.js';
import { invalid, Refusal } from '../support/refusal.js';

// Shorter than the app waits, so that a silent gateway is not mistaken for a lost signal.
const PATIENCE_MS = 10_000;

const hostedPage = z.object({ url: z.url({ protocol: /^https?$/ }) });
const cardPayment = z.object({ paymentId: text(255), reference: id, amountPence: pence() }).nullable();

const inTime = (ask) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    return Promise.race([ask({ signal }), once(signal, 'abort').then(() => signal.throwIfAborted())]);
};

/** The adapter that CARD_GATEWAY names, with its replies checked. docs/services/card.md gives its interface. */
export default async (settings, log) => {
    const adapter = await loadAdapter(settings.cardGateway, ['startCheckout', 'verifyConfirmation']);
    if (!adapter) return null;

    const checked = (method, reply, refusal) => async (input) => {
        try {
            return reply.parse(await inTime((options) => adapter[method](input, options)));
        } catch (err) {
            log.warn({ err }, `The card gateway's ${method} failed`);
            throw refusal;
        }
    };

    return {
        startCheckout: checked(
            'startCheckout',
            hostedPage,
            new Refusal('unavailable', 'Card payment is out of reach just now. Try again, or pay by bank.'),
        ),
        verifyConfirmation: checked(
            'verifyConfirmation',
            cardPayment,
            invalid({ body: 'This confirmation could not be verified.' }),
        ),
    };
};
