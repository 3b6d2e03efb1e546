import { gaugeSearch } from '../../../rules/conditions.js';
import { wholeList } from '../../database/paging.js';
import { Refusal } from '../../support/refusal.js';
import { describeConditions } from './describeConditions.js';

const findGauges = async ({ gateways, log, query }) => {
    if (!gateways.river) throw new Refusal('not_set_up', 'River levels are not set up on this server.');
    const stations = await gateways.river.findStations(query.search).catch((err) => {
        log.warn({ err }, 'Gauges could not be looked up');
        throw new Refusal('unavailable', 'The Environment Agency is not answering. Try again in a moment.');
    });
    return wholeList(stations);
};

export default [
    { method: 'get', path: '/clubs/:clubId/conditions', access: 'member', handle: describeConditions },
    {
        method: 'get',
        path: '/clubs/:clubId/gauges',
        access: 'owner',
        query: gaugeSearch,
        handle: findGauges,
    },
];
