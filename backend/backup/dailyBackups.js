import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { holdsAClub, writeBackup } from './writeBackup.js';

const DAYS_KEPT = 7;
const DAILY = /^\d{4}-\d\d-\d\d\.backup$/;

/** Makes the day's backup in `folder` if there is none yet, then drops all but the latest week's. */
export const keepDailyBackups = async (db, folder) => {
    await mkdir(folder, { recursive: true });
    const earlier = (await readdir(folder)).filter((name) => DAILY.test(name)).sort();
    const todays = `${new Date().toISOString().slice(0, 10)}.backup`;
    if (earlier.includes(todays) || !(await holdsAClub(db))) return;

    await writeBackup(db, join(folder, todays));
    for (const name of earlier.slice(0, 1 - DAYS_KEPT)) await rm(join(folder, name));
};
