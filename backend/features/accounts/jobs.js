export const REVOKE_APPLE = 'revoke-apple';

export default [
    { queue: REVOKE_APPLE, needs: ['apple'], handle: ({ gateways, data: grant }) => gateways.apple.revoke(grant) },
];
