import { withThousands } from './money.js';

export const counted = (count, one, many = `${one}s`) => `${withThousands(count)} ${count === 1 ? one : many}`;

export const listed = (items) =>
    items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}` : items.join('');

export const firstName = (name) => name.trim().split(/\s+/)[0];

export const byName = (a, b) => a.name.localeCompare(b.name);
