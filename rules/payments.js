import { z } from 'zod';
import { id, oneOf, pence, text } from './fields.js';
import { MAX_AMOUNT_PENCE } from './money.js';

export const topUp = z.object({ amountPence: pence() });

export const payment = z.object({ method: oneOf(['bank', 'balance']) });

export const adjustment = z.object({
    memberId: id,
    amountPence: pence(-MAX_AMOUNT_PENCE).refine((amount) => amount !== 0, 'Enter an amount other than £0.00.'),
    note: text(200, 'Say what this is for.'),
});
