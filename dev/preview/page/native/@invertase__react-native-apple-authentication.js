import { APPLE_LINK } from '../../../standIns/apple/link.js';

const read = async (url) => (await fetch(url)).json();

export const appleAuth = {
    isSupported: true,
    Error: { CANCELED: '1001' },
    Operation: {},
    Scope: {},
    performRequest: async () => {
        const { links } = await read('demo.json');
        return read(`${links.find(({ label }) => label === APPLE_LINK).url}/sheet`);
    },
};

export const appleAuthAndroid = {};
