import { createAdapter } from '@socket.io/postgres-adapter';

/** Shares socket events between server processes through PostgreSQL. Gives the function that stops. */
export const fanOut = (io, { db, log }) => {
    // One connection listens and one publishes, so events keep their order and never hold up a request.
    const pool = db.openPool(2);

    const connect = async () => {
        const listener = await pool.connect();
        listener.once('end', () => {
            // The adapter opens a new connection but never returns the dead one.
            listener.release(true);
            // Events may have been missed, and a phone reads everything again when it reconnects.
            for (const socket of io.of('/').sockets.values()) socket.conn.close();
        });
        return listener;
    };

    const errorHandler = (err) => log.warn({ err }, 'Socket fan-out failed');
    io.adapter(createAdapter({ connect, query: pool.query.bind(pool) }, { errorHandler }));

    // An ending pool abandons its queue, so let that drain first.
    return () =>
        pool
            .query('SELECT')
            .catch(errorHandler)
            .then(() => pool.end());
};
