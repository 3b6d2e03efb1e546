// The server's side of the stand-in, written as an adapter for a real card processor would be.
import { timingSafeEqual } from 'node:crypto';
import { SIGNATURE_HEADER, signatureOf } from './signature.js';

export const createAdapter = ({ url, secret }) => ({
    startCheckout: async (checkout, { signal }) => {
        const response = await fetch(`${url}/checkouts`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${secret}` },
            body: JSON.stringify(checkout),
            signal,
        });
        if (!response.ok) throw new Error(`The processor replied ${response.status}.`);
        return response.json();
    },

    verifyConfirmation: ({ body, headers }) => {
        const given = Buffer.from(headers[SIGNATURE_HEADER] ?? '');
        const expected = Buffer.from(signatureOf(body, secret));
        if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw new Error('Wrong signature.');

        const { outcome, paymentId, reference, amountPence } = JSON.parse(body);
        return outcome === 'paid' ? { paymentId, reference, amountPence } : null;
    },
});
