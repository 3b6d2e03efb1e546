import { preview } from 'vite';
import { previewConfig } from './build.js';

/** Serves a built preview on loopback, passing every other path to the server so that both share an origin. */
export const servePreview = async (outDir, serverUrl, port = 0) => {
    const proxy = { '^/(?!preview)': { target: serverUrl, ws: true } };
    const server = await preview({
        ...previewConfig(outDir),
        logLevel: 'silent',
        preview: { host: '127.0.0.1', port, proxy },
    });
    return { url: server.resolvedUrls.local[0], stop: () => server.close() };
};
