import { z } from 'zod';
import { day, flag, id, oneOf, pence, text } from './fields.js';
import { MAX_AMOUNT_PENCE, withThousands } from './money.js';

const MOST_IDS = 5000;

const someOf = (things) => {
    const message = `Choose from 1 to ${withThousands(MOST_IDS)} ${things}.`;
    return z
        .array(id, message)
        .min(1, message)
        .max(MOST_IDS, message)
        .transform((ids) => [...new Set(ids)]);
};

export const chargeDetails = z.object({
    kind: oneOf(['sub', 'event', 'session']),
    description: text(120, 'Say what this is for.'),
    amountPence: pence(),
    dueDate: day,
});

export const newCharges = chargeDetails
    .extend({ memberIds: someOf('members').optional(), everyone: flag.default(false) })
    .refine(({ memberIds, everyone }) => everyone !== Boolean(memberIds), {
        path: ['memberIds'],
        error: 'Choose either some members or everyone.',
    });

export const topUp = z.object({ amountPence: pence(), method: oneOf(['bank', 'card']).default('bank') });

export const payment = z.object({ method: oneOf(['bank', 'balance']) });

export const chosenCharges = z.object({ chargeIds: someOf('charges') });

export const adjustment = z.object({
    memberId: id,
    amountPence: pence(-MAX_AMOUNT_PENCE).refine((amount) => amount !== 0, 'Enter an amount other than £0.00.'),
    note: text(200, 'Say what this is for.'),
});
