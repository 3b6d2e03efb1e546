// A second process in the embedded database's folder would corrupt it.
import { join } from 'node:path';
import lockfile from 'proper-lockfile';

const STALE_AFTER_MS = 10_000;
const RETRY_MS = 250;

const lockOptions = (dataDir) => ({ lockfilePath: join(dataDir, 'lock'), stale: STALE_AFTER_MS, realpath: false });

export const isFolderLocked = (dataDir) => lockfile.check(dataDir, lockOptions(dataDir));

/** Waits long enough for a killed server's lock to go stale. Gives the function that unlocks. */
export const lockFolder = async (dataDir) => {
    try {
        return await lockfile.lock(dataDir, {
            ...lockOptions(dataDir),
            update: 1000,
            retries: { retries: (STALE_AFTER_MS + 2000) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
        });
    } catch (error) {
        if (error.code !== 'ELOCKED') throw error;
        throw new Error(`Another Stakeboat process is using ${dataDir}. To run several, set DATABASE_URL.`);
    }
};
