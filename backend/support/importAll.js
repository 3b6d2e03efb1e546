import { readdirSync } from 'node:fs';
import { basename, sep } from 'node:path';

/** Imports the modules under `folder` whose path matches, in order of path, as `{path, name, value}`. */
export const importAll = (folder, pattern = /^[\w-]+\.js$/) =>
    Promise.all(
        readdirSync(folder, { recursive: true })
            .map((path) => path.replaceAll(sep, '/'))
            .filter((path) => pattern.test(path))
            .sort()
            .map(async (path) => ({
                path,
                name: basename(path, '.js'),
                value: (await import(new URL(path, folder))).default,
            })),
    );
