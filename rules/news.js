import { z } from 'zod';
import { text } from './fields.js';

const OPENING_LENGTH = 140;

export const newsPost = z.object({
    title: text(120, 'Give the post a headline.'),
    body: text(10_000, 'Write the news.'),
});

/** How a post begins, on one line and cut between words, for a notice or a list. */
export const openingOf = (body) => {
    const letters = [...body.replace(/\s+/g, ' ')];
    if (letters.length <= OPENING_LENGTH) return letters.join('');
    const opening = letters.slice(0, OPENING_LENGTH).join('');
    return `${opening.replace(/[,.;:]? \S*$/, '')}…`;
};
