import { Refusal } from '../support/refusal.js';

export const tooLarge = (message = 'That is too large to send.') => new Refusal('too_large', message);

/** The parsers read an oversized body to its end before they refuse it, so one that states its size is spared that. */
export const statesMoreThan = (request, bytes) => Number(request.get('Content-Length')) > bytes;
