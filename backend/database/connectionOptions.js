import pg from 'pg';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

// Pipelining sends statements that are started together in one round trip, and runs them in that order.
export const connectionOptions = { types, pipeline: true };
