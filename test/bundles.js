// Builds Metro's release bundle for each phone, compiles it with Hermes, and checks that no tooling went into it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

const HERMES_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermes = resolve('node_modules/hermes-compiler/hermesc', HERMES_FOLDERS[process.platform], 'hermesc');
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const folder = mkdtempSync(join(tmpdir(), 'stakeboat-bundles-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

for (const platform of ['ios', 'android']) {
    const bundle = join(folder, `${platform}.js`);
    const options = {
        platform,
        dev: false,
        minify: false,
        'entry-file': 'index.js',
        'bundle-output': bundle,
        'sourcemap-output': `${bundle}.map`,
    };
    execFileSync(
        process.execPath,
        [
            resolve('node_modules/react-native/cli.js'),
            'bundle',
            ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
        ],
        { cwd: 'mobile', env: { ...process.env, STAKEBOAT_SERVER_URL: 'https://club.example.org' } },
    );

    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const folders = new Set(sources.map((source) => relative('.', source).split(/[\\/]/)[0]));
    assert.ok(folders.has('rules') && !folders.has('dev') && !folders.has('test'), `The bundle holds ${[...folders]}.`);

    if (hasHermes) execFileSync(hermes, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    const compiled = hasHermes
        ? `${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`
        : 'not compiled: Hermes has no compiler for this processor';
    console.log(`${platform}: ${sources.length} modules, ${compiled}`);
}
