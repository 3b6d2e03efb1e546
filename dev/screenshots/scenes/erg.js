import { globeRoute } from '../../../rules/globe.js';
import { inHours } from '../../openClub.js';

const OLD_LEVEL = { levelM: 0.91, stationName: 'Ashcombe Weir', readAt: inHours(-7) };

const inErg = (as, ...moves) => ({
    as,
    go: async (phone) => {
        await phone.openTab('Erg');
        for (const move of moves) await move(phone);
    },
});

const tap = (name) => (phone) => phone.tap(name);
const choose = (name) => (phone) => phone.choose(name);
const see = (text) => (phone) => phone.see(text);
const type = (label, text) => (phone) => phone.type(label, text);

/** Alters one reply on its way to this phone, so that the club stays as it is for the other scenes. */
const asIf = (path, changes) => async (phone) => {
    await phone.page.route(`**/${path}`, async (route) =>
        route.fulfill({ json: { ...(await (await route.fetch()).json()), ...changes } }),
    );
    await phone.restart();
    await phone.openTab('Erg');
};

const atSea = (routeId, share, more) => {
    const route = globeRoute(routeId);
    const { totalM } = route;
    return asIf('challenge', { route, routeId, totalM, doneM: Math.round(totalM * share), ...more });
};

const typeTest = [tap('New result'), choose('Test'), type('Time', '7000')];
const openTest = tap(/^2000 m test, .*7:10.0/);
const openLogbook = [tap('Settings'), tap(/^Concept2 logbook/)];
const home = (phone) => phone.openTab('Home');
const globe = choose('Globe');

export default {
    log: inErg('jamie', see('All bests')),
    'log-empty': inErg('meg', see('No results yet')),
    'log-pending': inErg(
        'jamie',
        see('All bests'),
        (phone) => phone.setSignal(false),
        ...typeTest,
        tap('Save result'),
        see('Pending'),
    ),
    'log-refused': inErg(
        'jamie',
        (phone) => phone.page.clock.setSystemTime(inHours(24 * 5)),
        ...typeTest,
        tap('Save result'),
        see('Edit and send again'),
    ),
    bests: inErg('jamie', tap('All bests')),
    new: inErg('jamie', ...typeTest, see('New PB.')),
    'new-blank': inErg('meg', tap('New result'), tap('Save result')),
    'new-intervals': inErg(
        'jamie',
        tap('New result'),
        choose('Intervals'),
        type('Time, interval 1', '1412'),
        type('Rest, interval 1', '2:00'),
        tap('Add an interval'),
    ),
    result: inErg('jamie', openTest, see('Send to logbook')),
    'result-intervals': inErg('jamie', tap(/^4 × 500 m,/)),
    'result-not-sent': inErg(
        'jamie',
        asIf('erg-results/*', { syncState: 'failed', syncError: 'The logbook could not be reached.' }),
        openTest,
        see('Retry'),
    ),
    'result-delete': inErg('jamie', openTest, tap('Delete')),
    globe: inErg('jamie', globe, see('Leaderboard')),
    'globe-close': inErg('jamie', atSea('north-sea', 0.38), globe, see('North Sea crossing')),
    'globe-complete': inErg(
        'priya',
        atSea('channel', 1, { status: 'complete', completedAt: new Date() }),
        globe,
        see('Complete'),
    ),
    'globe-none': inErg('priya', asIf('challenge', { id: null, status: null }), globe, see('Choose a route')),
    'globe-routes': inErg('priya', globe, tap('Change the route')),
    leaderboard: inErg('jamie', globe, tap(/^All \d/), see('Tom Okafor')),
    'logbook-connect': inErg('meg', tap('New result'), tap(/^Send to logbook/), see('Connect')),
    logbook: inErg('jamie', ...openLogbook, see('Disconnect')),
    'logbook-disconnect': inErg('jamie', ...openLogbook, tap('Disconnect')),
    'conditions-stale': inErg('jamie', asIf('conditions', { river: OLD_LEVEL }), home, see('Stale')),
    'conditions-no-gauge': inErg('jamie', asIf('conditions', { river: null }), home, see('9 mph')),
    gauge: inErg(
        'margaret',
        (phone) => phone.openTab('Club'),
        ...[/^Club admin/, /^Club settings/, /^River gauge/].map(tap),
        type('Station name, id or link', 'ashcombe'),
        tap('Find the station'),
        see('Ashcombe Lock'),
    ),
};
