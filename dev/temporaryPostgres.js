import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './freePort.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

const findPrograms = () => {
    const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
    const folders = [
        ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
        ...process.env.PATH.split(delimiter),
    ];
    const folder = folders.find((each) => existsSync(join(each, 'initdb')));
    if (!folder) throw new Error("This needs PostgreSQL's programs. Install PostgreSQL, or put initdb on the PATH.");
    return folder;
};

// PostgreSQL refuses to run as root.
const unprivileged = () => {
    if (process.getuid?.() !== 0) return {};
    const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
    return { uid: idOf('-u'), gid: idOf('-g') };
};

/** Starts a throwaway PostgreSQL on loopback. */
export const startTemporaryPostgres = async () => {
    const programs = findPrograms();
    const user = unprivileged();
    const folder = mkdtempSync(join(tmpdir(), 'stakeboat-postgres-'));
    if (user.uid) chownSync(folder, user.uid, user.gid);
    const run = (program, ...options) =>
        execFileSync(join(programs, program), ['-D', 'data', ...options], { ...user, cwd: folder, stdio: 'pipe' });

    const port = await freePort();
    const start = () => run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`, 'start');
    const halt = () => run('pg_ctl', '-m', 'immediate', 'stop');
    run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
    start();

    const stop = () => {
        halt();
        rmSync(folder, { recursive: true });
    };
    return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, halt, stop };
};
