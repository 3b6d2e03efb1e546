// Lost connections, shutdowns, exhausted resources and lock time-outs, as pg and the network report them.
const PASSING_CODE = /^(08|53|57P|55P03|40P01|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
const PASSING_MESSAGE = /^Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** Whether the same request may well succeed a little later. */
export const isOutage = (error) => PASSING_CODE.test(error.code) || PASSING_MESSAGE.test(error.message);
