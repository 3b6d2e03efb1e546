import { eventually } from './checks.js';

/** Sends `count` requests together, and gives how many got each status. */
export const countStatuses = async (count, send) => {
    const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
    return replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
};

/** The reset code that reaches an account's mailbox once `ask` has run. */
export const mailedCode = async ({ messages }, { email }, ask) => {
    const earlier = messages.length;
    await ask();
    return eventually(() => /\b\d{8}\b/.exec(messages.slice(earlier).find(({ to }) => to === email).text)[0]);
};

export const otherThan = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
