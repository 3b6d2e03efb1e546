import { credentials, registration } from '../../../rules/accounts.js';
import { describeAccount } from './describeAccount.js';
import { hashPassword } from './passwords.js';
import { checkCredentials, openAccount, signIn, signOut } from './signIn.js';

export default [
    {
        method: 'post',
        path: '/auth/register',
        access: 'public',
        body: registration,
        status: 201,
        prepare: ({ body }) => hashPassword(body.password),
        handle: openAccount,
    },
    {
        method: 'post',
        path: '/auth/login',
        access: 'public',
        body: credentials,
        prepare: checkCredentials,
        handle: signIn,
    },
    { method: 'post', path: '/auth/logout', access: 'account', status: 204, handle: signOut },
    { method: 'get', path: '/me', access: 'account', handle: describeAccount },
];
