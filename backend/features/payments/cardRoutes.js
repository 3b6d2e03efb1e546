import { chosenCharges } from '../../../rules/payments.js';
import { smallPage } from '../../http/page.js';
import { found } from '../../support/refusal.js';
import { viewCheckout } from './cardQueries.js';
import { receiveCardPayment, verifyConfirmation } from './receiveCardPayment.js';
import { checkoutSteps, CONFIRM_PATH, RETURN_PATH } from './startCheckout.js';

export default [
    {
        method: 'get',
        path: '/clubs/:clubId/payment-options',
        access: 'member',
        handle: ({ gateways }) => ({ takesCards: Boolean(gateways.card) }),
    },
    {
        method: 'post',
        path: '/clubs/:clubId/charges/:id/checkout',
        access: 'member',
        ...checkoutSteps(({ params }) => [params.id]),
    },
    {
        method: 'post',
        path: '/clubs/:clubId/checkouts',
        access: 'member',
        body: chosenCharges,
        status: 201,
        ...checkoutSteps(({ body }) => body.chargeIds),
    },
    {
        method: 'get',
        path: '/clubs/:clubId/checkouts/:id',
        access: 'member',
        handle: async ({ db, member, params }) => found(await viewCheckout(db, member.id, params.id), 'checkout'),
    },
    {
        method: 'post',
        path: CONFIRM_PATH,
        access: 'public',
        rawBody: true,
        prepare: verifyConfirmation,
        handle: receiveCardPayment,
    },
    {
        method: 'get',
        path: RETURN_PATH,
        access: 'public',
        handle: () =>
            smallPage({
                title: 'Back to the app',
                text: 'If you paid, it shows there as soon as the payment is confirmed. You can close this page.',
            }),
    },
];
