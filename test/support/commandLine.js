import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { CLI, QUICK_START } from '../../dev/spawnServer.js';

/** Runs the stakeboat command with only the given settings, and gives what it printed. */
export const stakeboat = async (env, ...words) =>
    (await promisify(execFile)(process.execPath, [QUICK_START, CLI, ...words], { env })).stdout;
