import { EventEmitter } from 'node:events';
import PgBoss from 'pg-boss';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { statementRunners } from './statements.js';
import { runTransaction } from './transaction.js';

const openEngine = async ({ databaseUrl, dataDir }, log) =>
    databaseUrl ? openPostgres(databaseUrl, log) : (await import('./embedded.js')).openEmbedded(dataDir);

/** Opens and migrates PostgreSQL, or the embedded database when no address is set. */
export const openDatabase = async (settings, log) => {
    const engine = await openEngine(settings, log);
    const query = (...statement) => engine.borrow((client) => client.query(...statement));
    const signals = new EventEmitter();
    const idleQueues = new Set();

    // pg-boss sends whole transactions as one text. One that fails would leave its connection unusable.
    const executeSql = (text, values) =>
        engine.borrow((client) =>
            client.query(text, values).catch(async (error) => {
                await client.query('ROLLBACK');
                throw error;
            }),
        );
    const boss = new PgBoss({ db: { executeSql }, schedule: false });
    boss.on('error', (err) => log.warn({ err }, 'The job queue met a fault'));

    try {
        await engine.borrow((client) => migrate(client, log, settings.lastMigration));
        await boss.start();
    } catch (error) {
        await engine.close();
        throw error;
    }

    return {
        ...statementRunners(query),
        query,
        transaction: (work) => engine.borrow((client) => runTransaction({ client, boss, signals, idleQueues }, work)),
        signals,
        idleQueues,
        boss,
        openPool: engine.openPool,
        close: () => boss.stop({ graceful: false }).then(engine.close),
    };
};
