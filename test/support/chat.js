import assert from 'node:assert/strict';
import { openClub } from '../../dev/openClub.js';
import { clubTime, DEFAULT_TIME_ZONE } from '../../rules/clubTime.js';
import { eventually } from './checks.js';
import { connectSocket } from './sockets.js';

const time = clubTime(DEFAULT_TIME_ZONE);

export const bornAgo = (span) => time.day(time.at().subtract(span));

const CAST = {
    coach: { name: 'Tom Okafor', roles: ['coach'] },
    officer: { name: 'Sian Pritchard', roles: ['safeguarding'] },
    junior: { name: 'Evie Shaw', birthDate: bornAgo({ years: 18, days: -3 }) },
    jamie: { name: 'Jamie Reid' },
    isla: { name: 'Isla Grant' },
};

/** A `club` with its `owner` and the named people of the cast, each with a connected `socket`. */
export const gatherClub = async (context, server, ...parts) => {
    const club = await openClub(server);
    const connected = async (member) => ({ ...member, socket: await connectSocket(context, server.url, member) });
    const gathered = { club, owner: await connected(club.owner) };
    for (const part of parts) gathered[part] = await connected(await club.addMember(CAST[part]));
    return gathered;
};

export const bodiesOf = (messages) => messages.map((message) => message.body);

export const threadOf = async (member, channel, query = '') =>
    bodiesOf((await member.get(`channels/${channel.id}/messages?${query}`)).items);

export const listedChannel = async (member, channel) =>
    (await member.get('channels')).items.find(({ id }) => id === channel.id);

/** Waits until a member's socket has heard exactly these messages. */
export const assertHeard = ({ socket }, bodies) =>
    eventually(() => assert.deepEqual(bodiesOf(socket.heard('message:new')), bodies));

export const assertDeclined = ({ ok, code, message }, expected) => {
    assert.deepEqual({ ok, code }, { ok: false, code: expected });
    assert.match(message, /\w/);
};

export const block = (member, other, blocked = true) =>
    member.socket.emitWithAck('user:block', { memberId: other.id, blocked });
