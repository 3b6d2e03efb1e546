import { scrollTo } from '../../preview/demoMoves.js';

const onFleet = (as, then) => ({
    as,
    go: async (phone) => {
        await phone.openTab('Fleet');
        await phone.see(/^Wren\. /);
        await then?.(phone);
    },
});

const onBoat = (as, name, then) =>
    onFleet(as, async (phone) => {
        await phone.tap(new RegExp(`^${name}\\. `));
        await phone.see('Damage history');
        await phone.seeNo('Loading');
        await then?.(phone);
    });

const describeDamage = async (phone) => {
    await phone.tap('Report damage');
    await phone.tap('Take photo');
    await phone.type('What is damaged?', 'Crack in the hull below the rigger');
    await phone.choose('Unsafe');
};

export default {
    boats: onFleet('priya'),
    boat: onBoat('priya', 'Wren'),
    history: onBoat('priya', 'Wren', (phone) => scrollTo(phone, 'Bookings')),
    crewed: onBoat('jamie', 'Kingfisher', (phone) => phone.tap('Next day').then(() => phone.see('Crew'))),
    unsafe: onBoat('jamie', 'Otter'),
    book: onBoat('jamie', 'Wren', (phone) => phone.tap('Book Wren')),
    booking: onBoat('priya', 'Wren', (phone) => phone.tap(/^You /)),
    return: onFleet('zoe', (phone) => phone.tap(/^Wren .*On the water/)),
    'new-boat': onFleet('priya', (phone) => phone.tap('Add a boat').then(() => phone.choose('4x+'))),
    retire: onBoat('priya', 'Grebe', (phone) => phone.tap('Edit or retire').then(() => phone.choose('Retired'))),
    damage: onBoat('priya', 'Otter', (phone) => phone.tap(/Holed/).then(() => phone.see('Unsafe'))),
    camera: onBoat('jamie', 'Wren', (phone) => phone.tap('Report damage').then(() => phone.tap('Send the report'))),
    report: onBoat('jamie', 'Wren', describeDamage),
    'camera-refused': onBoat('jamie', 'Wren', async (phone) => {
        await phone.page.evaluate(() => window.device.set('camera', 'denied'));
        await phone.tap('Report damage');
    }),
    'report-pending': onBoat('jamie', 'Grebe', async (phone) => {
        await phone.setSignal(false);
        await describeDamage(phone);
        await phone.tap('Send the report');
        await phone.see(/^Pending/);
    }),
};
