import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../backend/cli.js', import.meta.url));

// Optimising the embedded database's WebAssembly costs a short-lived process more than it saves.
export const QUICK_START = '--liftoff-only';

/** Runs a server in a process of its own, with only the given settings, until it says where it listens. */
export const spawnServer = async (environment, command = [CLI, 'serve']) => {
    const env = { PATH: process.env.PATH, PORT: 0, ...environment, LOG_LEVEL: 'info' };
    const child = spawn(process.execPath, [...process.execArgv.filter((flag) => flag === QUICK_START), ...command], {
        env,
        stdio: ['ignore', 'inherit', 'pipe'],
    });
    const closed = once(child, 'close');
    let log = '';

    const url = await new Promise((resolve, reject) => {
        child.stderr.on('data', (chunk) => {
            log += chunk;
            const address = /listening on (http:[\w/.:]+)/.exec(log)?.[1];
            if (address) resolve(address);
        });
        closed.then(() => reject(new Error(`The server stopped: ${log}`)));
    });

    const stop = async (signal = 'SIGTERM') => {
        child.kill(signal);
        return (await closed)[0];
    };
    const residentMegabytes = () => Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', child.pid])) / 1024);
    return { url, stop, residentMegabytes, log: () => log };
};
