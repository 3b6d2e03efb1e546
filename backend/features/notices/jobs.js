import { deliverNotices, pushToPhones } from './deliverNotices.js';

export default [
    { queue: 'notices', needs: ['mail', 'push'], handle: deliverNotices },
    { queue: 'mail', needs: ['mail'], handle: ({ gateways, data }) => gateways.mail.send(data) },
    // These tries span about two hours, after which a push would mislead more than it told.
    { queue: 'push', needs: ['push'], options: { retryLimit: 10 }, handle: pushToPhones },
];
