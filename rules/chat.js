import { z } from 'zod';
import { flag, id, oneOf, text } from './fields.js';
import { withThousands } from './money.js';
import { may } from './permissions.js';

export const MAX_MESSAGE_LENGTH = 4000;
const MOST_CHOSEN = 5000;

const NO_WORDS = 'Type a message first.';
const words = text(MAX_MESSAGE_LENGTH, NO_WORDS);

// Checked like any other text, but its outer spaces and blank lines are kept.
export const messageBody = z
    .string(NO_WORDS)
    .max(MAX_MESSAGE_LENGTH, `Keep this to ${withThousands(MAX_MESSAGE_LENGTH)} characters.`)
    .superRefine((value, context) => {
        for (const { message } of words.safeParse(value).error?.issues ?? []) context.addIssue(message);
    });

/** The web addresses in a message, without the punctuation that follows them. */
export const linksIn = (body) => [...new Set(body.match(/https?:\/\/[^\s<>"]*[^\s<>".,;:!?)'”']/g) ?? [])];

export const newMessage = z.object({ id, channelId: id, body: messageBody }, 'Send an id, a channel and a body.');

const memberIds = z
    .array(id, 'Choose the members.')
    .max(MOST_CHOSEN, `Choose up to ${withThousands(MOST_CHOSEN)} members at a time.`);

export const channelDetails = z.object({ name: text(60, 'Give the channel a name.'), memberIds });

export const newChannel = z.discriminatedUnion(
    'kind',
    [channelDetails.extend({ kind: z.literal('channel') }), z.object({ kind: z.literal('dm'), memberIds })],
    'Choose one of: channel, dm.',
);

export const channelChanges = z.object({
    name: channelDetails.shape.name.optional(),
    addMemberIds: memberIds.default([]),
    removeMemberIds: memberIds.default([]),
});

export const blockChoice = z.object({ memberId: id, blocked: flag }, 'Send a member and whether to block them.');

export const newReport = z.object(
    { messageId: id, reason: text(500, 'Say what is wrong with this message.') },
    'Send a message and a reason.',
);

export const reportStatus = oneOf(['open', 'actioned', 'dismissed']);

export const reportOutcome = z
    .object({ status: reportStatus, removeMessage: flag.default(false) })
    .refine(({ status, removeMessage }) => status === 'actioned' || !removeMessage, {
        path: ['removeMessage'],
        error: 'Only an actioned report can remove its message.',
    });

export const isOfficer = (member) => may(member, 'safeguarding.review');

export const isOneAdultAndOneJunior = (people) => people.length === 2 && people[0].isJunior !== people[1].isJunior;

/** General holds the whole club and a DM its two, so only other channels have members to choose. */
export const hasChosenMembers = (channel) => channel.kind === 'channel' && !channel.isGeneral;
