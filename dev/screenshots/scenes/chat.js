const inMessages = (as, then) => ({
    as,
    go: async (phone) => {
        await phone.tap(/^Messages/);
        await phone.see('Channels');
        await then?.(phone);
    },
});

const inThread = (as, name, then) =>
    inMessages(as, async (phone) => {
        await phone.tap(new RegExp(`^${name} `));
        await phone.see(/^[\w ]+: .*, \d\d:\d\d$/);
        await then?.(phone);
    });

const inOversight = (then) =>
    inMessages('sian', async (phone) => {
        await phone.choose('Oversight');
        await phone.see('Junior squad');
        await then?.(phone);
    });

/** Taps each control in turn, then waits for the last words. */
const reaching =
    (words, ...names) =>
    async (phone) => {
        await phone.tapEach(...names);
        await phone.see(words);
    };

export default {
    list: inMessages('jamie'),
    'new-message': inMessages('jamie', reaching('Amara Obi', 'New message')),
    'new-channel': inMessages('tom', async (phone) => {
        await phone.tap('New channel');
        await phone.type('Name', 'Coxes');
        await phone.tap('Ben Carter', 'checkbox');
    }),
    thread: inThread('jamie', 'Junior squad'),
    general: inThread('ben', 'General'),
    offline: inThread('jamie', 'Isla Grant', async (phone) => {
        await phone.setSignal(false);
        await phone.type('Message', 'See you there. I have room for two more if anyone else needs a lift.');
    }),
    members: inThread('tom', 'Junior squad', reaching('Priya Nair', 'Members')),
    'edit-channel': inThread('tom', 'Junior squad', reaching('Amara Obi', 'Members', 'Edit name and members')),
    leave: inThread('jamie', 'Senior squad', reaching('Leave', 'Members', 'Leave channel')),
    message: inThread('ben', 'General', reaching('Copy', /waste of a seat/)),
    report: inThread('ben', 'General', reaching('Send the report', /waste of a seat/, 'Report')),
    // Lucy has already sent this report, so sending it again adds nothing to the queue.
    reported: inThread('lucy', 'General', async (phone) => {
        await reaching('Send the report', /waste of a seat/, 'Report')(phone);
        await phone.type(/^What is wrong/, 'Unkind to our new members, and the juniors read this channel.');
        await reaching('Report sent', 'Send the report')(phone);
    }),
    block: inThread('ben', 'General', reaching('Block Sam', 'Profile of Sam Patel', 'Block')),
    blocked: { as: 'ben', go: reaching('You have blocked nobody', 'Settings', /Blocked members/) },
    oversight: inOversight(),
    'oversight-thread': inOversight(reaching(/^Start at 2:05/, /^Evie Shaw and Tom Okafor/)),
    reports: inOversight(reaching('Take action', /^Reports queue/)),
    'action-report': inOversight(reaching('Mark as actioned', /^Reports queue/, 'Take action')),
};
