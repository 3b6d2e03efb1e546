export const MAX_AMOUNT_PENCE = 10_000_000;

export const withThousands = (wholeNumber) => String(wholeNumber).replace(/\B(?=(\d{3})+$)/g, ',');

export const pounds = (pence) => {
    const size = Math.abs(pence);
    return `${pence < 0 ? '−' : ''}£${withThousands(Math.floor(size / 100))}.${String(size % 100).padStart(2, '0')}`;
};

const AMOUNT_SPELLINGS = [
    /^(\d*)(?:[.,](\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

/** Reads pounds as people type them (5, £5.50, 5,50, 1,250.00) into pence, or gives null. */
export const readPence = (typed) => {
    const amount = typed.trim().replace(/^(£|gbp)\s*|\s*(£|gbp)$/gi, '');
    const match = /\d/.test(amount) && AMOUNT_SPELLINGS.map((spelling) => spelling.exec(amount)).find(Boolean);
    if (!match) return null;
    return Number(match[1].replace(/\D/g, '')) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
};

export const isUnpaid = (charge) => charge?.status === 'due' || charge?.status === 'overdue';

/** What giving a fee back does, from the charge alone. Null when the charge stays as it is. */
export const givingBack = (charge) => {
    if (charge?.status === 'paid') return { status: 'refunded', creditPence: charge.amountPence };
    if (isUnpaid(charge)) return { status: 'void', creditPence: 0 };
    return null;
};

export const isLiveCharge = (charge) => givingBack(charge) !== null;
