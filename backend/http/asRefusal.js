import { isOutage } from '../database/faults.js';
import { invalid, Refusal, signedOut } from '../support/refusal.js';
import { tooLarge } from './bodySize.js';

/** Words any error for the caller, and logs those that are the server's own. */
export const asRefusal = (err, log) => {
    if (err instanceof Refusal) return err;
    if (err.status === 413) return tooLarge();
    if (err.status >= 400 && err.status < 500) return invalid({ body: 'The request could not be read.' });
    // The account was deleted while this request was under way.
    if (err.constraint?.endsWith('_user_id_fkey')) return signedOut();
    if (isOutage(err)) {
        log.warn({ err }, 'The database is out of reach');
        return new Refusal('unavailable', "The club's server is busy. Try again in a moment.");
    }
    log.error({ err }, 'A request failed');
    return new Refusal('server_error', 'Something went wrong at our end. Try again in a moment.');
};
