import { openDatabase } from '../database/index.js';
import { createLog } from '../support/log.js';
import { askRunningServer } from './channel.js';
import { tasks } from './tasks.js';

export const runTask = async (settings, name, input = {}) => {
    const answer = !settings.databaseUrl && (await askRunningServer(settings.dataDir, name, input));
    if (answer?.fault) throw new Error(answer.fault);
    if (answer) return answer.result;

    const db = await openDatabase(settings, createLog(settings.logLevel));
    try {
        return await tasks[name](db, input);
    } finally {
        await db.close();
    }
};
