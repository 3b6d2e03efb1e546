import { importAll } from '../support/importAll.js';

/** Each module beside this one opens an outside service from the settings, or gives null when it is not set up. */
export const openGateways = async (settings, log) => {
    const gateways = {};
    for (const { name, value: open } of await importAll(new URL('./', import.meta.url), /^(?!index)\w+\.js$/)) {
        gateways[name] = await open(settings, log);
    }
    const off = Object.keys(gateways).filter((name) => !gateways[name]);
    if (off.length > 0) log.info(`Off, for want of settings: ${off.join(', ')}`);
    return gateways;
};
