// The phone's own switches, signal, text size and light or dark, which outlast a restart of the app.
const hasSignal = () => localStorage.getItem('device/signal') !== 'off';

// A request that cannot connect, without touching the network.
const DEAD_END = 'blob:no-signal';

Object.defineProperty(navigator, 'onLine', { get: hasSignal });

window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...rest) {
        super.open(method, hasSignal() ? url : DEAD_END, ...rest);
    }
};

const sockets = new Set();
window.WebSocket = class extends WebSocket {
    constructor(...given) {
        super(...given);
        sockets.add(this);
        this.addEventListener('close', () => sockets.delete(this));
        if (!hasSignal()) this.close();
    }
};

const schemeListeners = new Set();
const realMatchMedia = window.matchMedia.bind(window);
const DARK = '(prefers-color-scheme: dark)';
const darkScheme = {
    get matches() {
        const chosen = localStorage.getItem('device/scheme');
        return chosen ? chosen === 'dark' : realMatchMedia(DARK).matches;
    },
    addListener: (listener) => schemeListeners.add(listener),
    removeListener: (listener) => schemeListeners.delete(listener),
};
window.matchMedia = (query) => (query === DARK ? darkScheme : realMatchMedia(query));

const announce = {
    signal: () => {
        if (!hasSignal()) sockets.forEach((socket) => socket.close());
        navigator.connection?.dispatchEvent(new Event('change'));
        window.dispatchEvent(new Event(hasSignal() ? 'online' : 'offline'));
    },
    text: () => window.dispatchEvent(new Event('textsize')),
    scheme: () => [...schemeListeners].forEach((listener) => listener(darkScheme)),
};

const browsersScheme = realMatchMedia(DARK);
browsersScheme.addEventListener('change', announce.scheme);

window.device = {
    get fontScale() {
        return Number(localStorage.getItem('device/text') ?? 1);
    },
    set: (name, value) => {
        localStorage.setItem(`device/${name}`, value);
        announce[name]?.();
    },
};
