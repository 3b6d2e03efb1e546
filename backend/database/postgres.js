import pg from 'pg';
import { connectionOptions } from './connectionOptions.js';

export const openPostgres = (connectionString, log) => {
    const openPool = (max) =>
        new pg.Pool({
            ...connectionOptions,
            connectionString,
            max,
            connectionTimeoutMillis: 10_000,
            idleTimeoutMillis: 300_000,
            keepAlive: true,
            keepAliveInitialDelayMillis: 10_000,
            lock_timeout: 10_000,
            idle_in_transaction_session_timeout: 60_000,
            options: '-c jit=off',
        })
            // Whoever holds a broken connection hears of it from their query. Unheard, these events end the process.
            .on('error', () => {})
            .on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'A database connection broke')));

    const pool = openPool(12);
    const borrow = async (use) => {
        const client = await pool.connect();
        try {
            return await use(client);
        } finally {
            client.release();
        }
    };

    return { borrow, openPool, close: () => pool.end() };
};
