import { blockChoice, newMessage, newReport } from '../../../rules/chat.js';
import { id } from '../../../rules/fields.js';
import { blockMember } from './blockMember.js';
import { callerIn } from './callerIn.js';
import { postMessage } from './postMessage.js';
import { findClubOfChannel } from './queries.js';
import { describeChannel } from './readChannels.js';
import { reportMessage } from './reportMessage.js';

// A channel has no room to go stale: who hears a message is decided as it is sent.
const joinChannel = async (call) => {
    const { db, body: channelId } = call;
    const member = await callerIn(call, await findClubOfChannel(db, channelId), 'conversation');
    return { channel: await describeChannel(db, member, channelId) };
};

export default [
    { event: 'join', payload: id, handle: joinChannel },
    { event: 'message:send', payload: newMessage, handle: postMessage },
    { event: 'message:report', payload: newReport, handle: reportMessage },
    { event: 'user:block', payload: blockChoice, handle: blockMember },
];
