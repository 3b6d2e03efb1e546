import { millis } from '../../../rules/clubTime';

const RUN_MS = 5 * 60_000;

const isSameDay = (time, one, other) => time.day(one.createdAt) === time.day(other.createdAt);

const isSameRun = (time, older, newer) =>
    Boolean(older && newer) &&
    older.authorId === newer.authorId &&
    millis(newer.createdAt) - millis(older.createdAt) < RUN_MS &&
    isSameDay(time, older, newer);

/** How the message at `index` sits among its neighbours, newest first. A run is one author's messages close together. */
export const placeInThread = (messages, index, time) => {
    const [newer, message, older] = [messages[index - 1], messages[index], messages[index + 1]];
    return {
        opensDay: !older || !isSameDay(time, older, message),
        opensRun: !isSameRun(time, older, message),
        closesRun: !isSameRun(time, message, newer),
    };
};
