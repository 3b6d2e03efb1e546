import { paceOf, splitsOf, wattsOf } from '../../../rules/erg.js';

export const resultSummary = ({ isPb, userId, seq, version, ...result }) => ({
    ...result,
    isPB: isPb,
    paceTenths: paceOf(result),
    watts: wattsOf(result),
});

export const resultView = (result) => ({ ...resultSummary(result), splits: splitsOf(result) });
