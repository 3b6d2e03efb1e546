import pg from 'pg';
import { connectionOptions } from './connectionOptions.js';

export const openPostgres = (connectionString, log) => {
    const pool = new pg.Pool({
        ...connectionOptions,
        connectionString,
        max: 12,
        connectionTimeoutMillis: 10_000,
        lock_timeout: 10_000,
        idle_in_transaction_session_timeout: 60_000,
        options: '-c jit=off',
    });
    // Whoever holds a broken connection hears of it from their query. Unheard, these events end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'A database connection broke')));

    const borrow = async (use) => {
        const client = await pool.connect();
        try {
            return await use(client);
        } finally {
            client.release();
        }
    };

    return { pool, borrow, close: () => pool.end() };
};
