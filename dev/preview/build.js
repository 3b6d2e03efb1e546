// Builds mobile/'s own source for the browser. Only native modules are swapped.
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, transformWithOxc } from 'vite';
import { pushRelay } from '../standIns/push/relay.js';

const inPage = (path = '') => fileURLToPath(new URL(`page/${path}`, import.meta.url));

// page/native/@scope__name.js stands in for the package @scope/name.
const standIns = readdirSync(inPage('native')).map((file) => ({
    find: basename(file, '.js').replace('__', '/'),
    replacement: inPage(`native/${file}`),
}));

const jsxInJs = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
    },
};

export const previewConfig = (outDir) => ({
    configFile: false,
    logLevel: 'error',
    root: inPage(),
    base: '/preview/',
    plugins: [jsxInJs, pushRelay],
    define: {
        global: 'globalThis',
        __DEV__: 'false',
        'process.env.STAKEBOAT_SERVER_URL': 'location.origin',
        'process.env.STAKEBOAT_MAPBOX_TOKEN': 'null',
    },
    resolve: {
        alias: [
            ...standIns,
            { find: './pushGateway', replacement: inPage('../../standIns/push/phoneGateway.js') },
            { find: /^react-native$/, replacement: inPage('reactNative.js') },
        ],
        extensions: ['.web.js', '.mjs', '.js', '.json'],
    },
    build: {
        outDir,
        emptyOutDir: true,
        reportCompressedSize: false,
        rolldownOptions: { input: [inPage('index.html'), inPage('app.html')], moduleTypes: { '.js': 'jsx' } },
    },
});

export const buildPreview = (outDir) => build(previewConfig(outDir));
