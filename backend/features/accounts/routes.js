import {
    appleIdentity,
    credentials,
    naming,
    passwordChange,
    passwordReset,
    registration,
    resetRequest,
} from '../../../rules/accounts.js';
import { checkAppleIdentity, signInWithApple } from './appleSignIn.js';
import { changePassword, checkCurrentPassword } from './changePassword.js';
import { closeAccount } from './closeAccount.js';
import { describeAccount } from './describeAccount.js';
import { hashPassword } from './passwords.js';
import { renameAccount } from './queries.js';
import { admitResetRequest, checkResetCode, mailResetCode, recoverAccount } from './recoverAccount.js';
import { checkCredentials, openAccount, signIn, signOut } from './signIn.js';

export default [
    {
        method: 'get',
        path: '/auth/options',
        access: 'public',
        handle: ({ gateways }) => ({ apple: gateways.apple?.platforms() ?? null }),
    },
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
    {
        method: 'post',
        path: '/auth/apple',
        access: 'public',
        body: appleIdentity,
        prepare: checkAppleIdentity,
        handle: signInWithApple,
    },
    // On Android the app reads the form that Apple's page posts here. An empty reply leaves that page in place.
    { method: 'post', path: '/auth/apple/return', access: 'public', status: 204, handle: () => {} },
    {
        method: 'post',
        path: '/auth/forgot',
        access: 'public',
        body: resetRequest,
        status: 202,
        prepare: admitResetRequest,
        handle: mailResetCode,
    },
    {
        method: 'post',
        path: '/auth/reset',
        access: 'public',
        body: passwordReset,
        prepare: checkResetCode,
        handle: recoverAccount,
    },
    { method: 'post', path: '/auth/logout', access: 'account', status: 204, handle: signOut },
    { method: 'get', path: '/me', access: 'account', handle: describeAccount },
    {
        method: 'patch',
        path: '/me',
        access: 'account',
        body: naming,
        status: 204,
        handle: ({ db, account, body }) => renameAccount(db, account.id, body.name),
    },
    { method: 'delete', path: '/me', access: 'account', status: 204, handle: closeAccount },
    {
        method: 'put',
        path: '/me/password',
        access: 'account',
        body: passwordChange,
        status: 204,
        prepare: checkCurrentPassword,
        handle: changePassword,
    },
];
