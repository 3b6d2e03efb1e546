const inPayments = (as, ...moves) => ({
    as,
    go: async (phone) => {
        await phone.tap(/^Owed £/);
        await phone.see('Sort code');
        for (const move of moves) await (typeof move === 'function' ? move(phone) : phone.tap(move));
    },
});

const inTreasury = (...moves) => inPayments('david', /^Treasury/, ...moves);

const seeing = (text) => (phone) => phone.see(text);
const choosing = (name) => (phone) => phone.choose(name);
const typing = (label, text) => (phone) => phone.type(label, text);

export default {
    payments: inPayments('jamie', seeing('Top-up by card')),
    'payments-without-cards': {
        as: 'owen',
        go: async (phone) => {
            await phone.page.route('**/payment-options*', (route) => route.fulfill({ json: { takesCards: false } }));
            await phone.restart();
            await inPayments('owen', seeing('To pay by bank transfer')).go(phone);
        },
    },
    'paid-up': inPayments('david', seeing('All paid up')),
    pay: inPayments('jamie', 'Pay by card'),
    'pay-from-credit': inPayments('freya', / subs/, choosing('Credit')),
    'pay-by-bank': inPayments('jamie', /^Ashcombe Head entry/, choosing('Bank')),
    'pay-offline': inPayments(
        'jamie',
        'Pay by card',
        (phone) => phone.setSignal(false),
        'Pay £42.00 by card',
        seeing(/Try again when/),
    ),
    'card-waiting': inPayments('jamie', 'Pay by card', 'Pay £42.00 by card', seeing('Open the page again')),
    'top-up': inPayments('jamie', 'Top up'),
    'top-up-sent': inPayments('owen', /^Top-up/),
    'past-charges': inPayments('owen', 'See paid', seeing('Refunded')),
    statement: inPayments('owen', 'See all of the statement', seeing('Statement')),
    treasury: inTreasury(seeing('Jamie Reid')),
    remind: inTreasury(/^Remind all overdue/),
    'new-charge': inTreasury(
        'Raise a charge',
        typing('What it is for', 'Spring term subs'),
        typing('Amount each', '84'),
    ),
    payers: inTreasury('Raise a charge', choosing('Some members'), /^Members: /, (phone) =>
        phone.tap('Ben Carter', 'checkbox'),
    ),
    'waiting-top-ups': inTreasury(/^Bank top-ups/, seeing('Confirm')),
    decline: inTreasury(/^Bank top-ups/, 'Decline, Sam Patel'),
    'late-withdrawals': inTreasury(/^Late withdrawals/, seeing('Keep the fee')),
    member: inTreasury(/^Jamie Reid/, seeing('Top-up by card')),
    'mark-paid': inTreasury(/^Jamie Reid/, 'Mark all paid'),
    charge: inTreasury(/^Jamie Reid/, /^Ashcombe Head entry/),
    'paid-charge': inTreasury(
        typing('Search by name or reference', 'chen'),
        /^Lucy Chen/,
        seeing('Charge Lucy'),
        'See paid',
        /^Ashcombe Head entry/,
    ),
    adjust: inTreasury(/^Jamie Reid/, 'Money in or out', typing('Amount', '20'), choosing('Cash')),
};
