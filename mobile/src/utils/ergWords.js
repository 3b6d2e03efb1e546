import { paceOf, scoreOf, targetsOf, wattsOf } from '../../../rules/erg';
import { ergClock, metres, targetInWords } from '../../../rules/ergTyping';

export const PB = { label: 'PB', icon: 'trophy', tone: 'amber' };

/** 2000 m, 30 min, 4 × 500 m, or a pyramid step by step. */
const setInWords = (result) => {
    const targets = targetsOf(result).map((target) => targetInWords(result.fixed, target));
    return result.intervals && new Set(targets).size === 1 ? `${targets.length} × ${targets[0]}` : targets.join(' / ');
};

export const workoutInWords = (result) =>
    result.intervals ? setInWords(result) : `${setInWords(result)} ${result.kind}`;

/** A score is a time, or below zero a distance. */
export const scoreInWords = (score) => (score > 0 ? ergClock(score) : metres(-score));

export const effortInWords = (effort) => `${ergClock(paceOf(effort))} · ${wattsOf(effort)} W`;

/** How much better one score is than another: "5.0 s faster" or "122 m further". */
export const gainInWords = (score, beaten) => {
    const gain = beaten - score;
    if (score < 0) return `${metres(gain)} further`;
    return `${gain < 600 ? `${(gain / 10).toFixed(1)} s` : ergClock(gain)} faster`;
};

export const resultLabel = (result, time) =>
    `${workoutInWords(result)}, ${scoreInWords(scoreOf(result))}, ${time.shortDay(result.date)}`;

export const savedInWords = (result) => (result.isPB ? `New ${setInWords(result)} PB.` : '');
