import { fileURLToPath } from 'node:url';

/** Push needs no process of its own: the preview's server carries the relay. */
export default () => ({
    settings: { PUSH_GATEWAY: fileURLToPath(new URL('serverGateway.js', import.meta.url)) },
    stop: () => {},
});
