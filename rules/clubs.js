import { z } from 'zod';
import { LONGEST_NAME } from './accounts.js';
import { anyText, day, flag, oneOf, optionalText, text, timeZone, typed } from './fields.js';
import { ACTIONS, ROLES } from './permissions.js';
import { readPosition } from './position.js';

export const FREE_PLAN_MEMBERS = 20;

export const clubName = text(80, "Enter the club's name.");

export const plan = oneOf(['free', 'paid']);

/** Reads a joining code whatever its case or spacing, alone or in a pasted link. */
export const readJoinCode = (pasted) => {
    const code = (/join\/([\w-]+)/i.exec(pasted)?.[1] ?? pasted).replace(/[\s-]/g, '').toUpperCase();
    return /^[A-Z0-9]+$/.test(code) ? code : null;
};

const birthDate = day.refine((value) => new Date(value) < new Date(), 'Enter a date of birth in the past.');

const bankDigits = (count, message) =>
    anyText(40)
        .transform((value) => value.replace(/[\s.–-]/g, '') || null)
        .refine((digits) => digits === null || (digits.length === count && /^\d+$/.test(digits)), message)
        .nullable();

const degrees = (limit) => {
    const message = `Enter a number from −${limit} to ${limit}.`;
    return z.number(message).min(-limit, message).max(limit, message).nullable();
};

export const joining = z.object({ code: typed(readJoinCode, 'Enter the code or link from your club.'), birthDate });

export const clubChanges = z
    .object({
        name: clubName,
        timeZone,
        bankName: optionalText(80),
        sortCode: bankDigits(6, 'A sort code has 6 digits.').transform((code) => code && code.match(/../g).join('-')),
        accountNo: bankDigits(8, 'An account number has 8 digits.'),
        bookingEnabled: flag,
        perOutingBilling: flag,
        gaugeStationId: optionalText(60),
        lat: degrees(90),
        lon: degrees(180),
    })
    .partial();

export const bankForm = clubChanges
    .pick({ bankName: true, sortCode: true, accountNo: true })
    .refine((bank) => bank.sortCode || !bank.accountNo, { path: ['sortCode'], error: 'Enter the sort code too.' })
    .refine((bank) => bank.accountNo || !bank.sortCode, {
        path: ['accountNo'],
        error: 'Enter the account number too.',
    });

export const positionForm = z
    .object({
        position: typed(
            (pasted) => (pasted.trim() ? readPosition(pasted) : { lat: null, lon: null }),
            'Enter a latitude and then a longitude, such as 51.5375, -0.9003.',
        ),
    })
    .transform(({ position }) => position);

export const permissionChange = z.object({
    role: oneOf(ROLES).refine((role) => role !== 'owner', 'An owner can always do everything.'),
    action: oneOf(ACTIONS),
    allowed: flag,
});

export const memberChanges = z
    .object({
        status: oneOf(['active', 'removed']),
        roles: z
            .array(oneOf(ROLES), "Choose the member's roles.")
            .max(20, "Choose the member's roles.")
            .transform((roles) => ROLES.filter((role) => role === 'member' || roles.includes(role))),
        name: text(LONGEST_NAME, 'Enter their name.'),
        birthDate,
    })
    .partial();
