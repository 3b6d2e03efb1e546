import pino from 'pino';

// An error's other fields can quote a row, a header or a connection string.
const withoutSecrets = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level) =>
    pino({ level, base: null, serializers: { err: withoutSecrets } }, pino.destination({ dest: 2, sync: true }));
