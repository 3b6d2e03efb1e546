import { pathToFileURL } from 'node:url';

/** Loads the module that a setting names, and checks that its default export has the methods. Null when unset. */
export const loadAdapter = async (path, methods) => {
    if (!path) return null;
    const { default: adapter } = await import(pathToFileURL(path));
    const missing = methods.filter((method) => typeof adapter?.[method] !== 'function');
    if (missing.length > 0) throw new Error(`The default export of ${path} lacks ${missing.join(' and ')}.`);
    return adapter;
};
