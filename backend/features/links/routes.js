import { joiningPath, sessionPath } from '../../../rules/links.js';
import { found } from '../../support/refusal.js';
import { findInvitingClub, joiningPage, sessionPage } from './linkPages.js';

export default [
    { method: 'get', path: `/${joiningPath(':code')}`, access: 'public', handle: joiningPage },
    { method: 'get', path: `/${sessionPath(':club', ':session')}`, access: 'public', handle: sessionPage },
    {
        method: 'get',
        path: '/invitations/:code',
        access: 'public',
        handle: async (call) => {
            const { id, name } = found(await findInvitingClub(call), 'club');
            return { clubId: id, clubName: name };
        },
    },
];
