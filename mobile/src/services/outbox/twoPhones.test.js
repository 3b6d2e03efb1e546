import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { decideAnswer, NO_ANSWER, refusedAnswer } from '../../../../rules/answering';
import { memoryStorage } from '../../../../test/app/memoryStorage';
import { ApiError, offlineError } from '../../api/ApiError';
import { postAnswer } from '../../api/attendance';
import { readSessionsAgain } from '../scheduleCache';
import { answerEntry, restoring } from './answerEntry';
import { answerKind } from './answerKind';
import { isWaiting, openOutbox } from './openOutbox';

jest.mock('../../api/attendance', () => ({ postAnswer: jest.fn() }));

const SESSION = {
    id: 'outing',
    clubId: 'club',
    start: '2199-01-01T08:00:00Z',
    end: '2199-01-01T10:00:00Z',
    capacity: null,
    feePence: 300,
};
const SESSION_KEY = ['session', 'club', 'outing'];

/** The real decision, with the least that a server keeps around it: the answer, the balance and the keys. */
const openClub = () => {
    const club = { answer: NO_ANSWER, balancePence: 1000, tapsApplied: [] };
    const outcomes = new Map();
    const spent = new Set();

    const decide = (request, key) => {
        const facts = { ...club, session: SESSION, request, perOutingBilling: true, now: Date.now() };
        const {
            refusal,
            answer,
            chargePence = 0,
            leaves,
        } = spent.has(key) ? refusedAnswer('answer_changed') : decideAnswer(facts);
        request.replaces.forEach((replaced) => spent.add(replaced));
        if (answer) {
            club.answer = { ...answer, writtenBy: key };
            club.balancePence += leaves ? SESSION.feePence : -chargePence;
            club.tapsApplied.push(key);
        }
        return { ...refusal, myAnswer: club.answer, balancePence: club.balancePence };
    };
    club.receive = (request, key) => outcomes.get(key) ?? outcomes.set(key, decide(request, key)).get(key);
    return club;
};

const openPhone = async (club, newKey) => {
    const queryClient = new QueryClient();
    const watch = (queryKey, queryFn) =>
        new QueryObserver(queryClient, { queryKey, queryFn, initialData: queryFn }).subscribe(() => {});
    watch(SESSION_KEY, () => ({ ...SESSION, myAnswer: club.answer }));
    watch(['me'], () => ({ memberships: [{ clubId: 'club', balancePence: club.balancePence }] }));

    const parts = {
        storage: memoryStorage(),
        newKey,
        kinds: { answer: answerKind({ queryClient, save: async () => {} }) },
    };
    let outbox = await openOutbox(parts);
    const session = () => queryClient.getQueryData(SESSION_KEY);
    const tap = (choice) => outbox.add(answerEntry(session(), choice));

    return {
        tap,
        undo: () => tap(restoring(session().myAnswer)),
        hear: () => readSessionsAgain(queryClient, [SESSION.id]),
        restart: async () => {
            outbox.close();
            outbox = await openOutbox(parts);
            outbox.send();
        },
        shows: () => ({
            answer: session().myAnswer,
            balancePence: queryClient.getQueryData(['me']).memberships[0].balancePence,
            waiting: outbox.store.getState().entries.filter(isWaiting),
        }),
    };
};

/** Holds each request until the script says what becomes of it. A request may arrive any number of times. */
const openLink = (club) => {
    const requests = [];
    postAnswer.mockImplementation(
        (_id, body, { key }) => new Promise((resolve, reject) => requests.push({ body, key, resolve, reject })),
    );
    const fates = {
        lose: ({ reject }) => reject(offlineError()),
        loseReply: (request) => club.receive(request.body, request.key) && fates.lose(request),
        arrive: ({ body, key, resolve, reject }) => {
            const reply = club.receive(body, key);
            return reply.code ? reject(new ApiError(reply, 409)) : resolve(reply);
        },
    };
    return { requests, fates };
};

const moves = fc.array(
    fc.oneof(
        fc.record({
            phone: fc.nat(1),
            act: fc.constantFrom('tap', 'tap', 'tap', 'undo', 'hear', 'restart'),
            state: fc.constantFrom('signed_up', 'withdrawn', 'unavailable'),
        }),
        fc.record({ fate: fc.constantFrom('lose', 'loseReply', 'arrive'), age: fc.nat(5) }),
    ),
    { minLength: 10, maxLength: 40, size: 'max' },
);

const play = async (script) => {
    const club = openClub();
    const { requests, fates } = openLink(club);
    let taps = 0;
    const phones = [await openPhone(club, () => ++taps), await openPhone(club, () => ++taps)];

    for (const { phone, act, state, fate, age } of script) {
        if (act) await phones[phone][act]({ state });
        else if (requests.length > 0) fates[fate](requests.at(-1 - (age % requests.length)));
        await jest.advanceTimersByTimeAsync(1500);
        expect(club.balancePence).toBe(club.answer.state === 'signed_up' ? 700 : 1000);
    }
    // The link mends, and every request ever made turns up again, newest first.
    for (let round = 0; round < 3; round++) {
        [...requests].reverse().forEach(fates.arrive);
        await jest.advanceTimersByTimeAsync(61_000);
    }

    expect(club.tapsApplied).toEqual([...new Set(club.tapsApplied)].sort((a, b) => a - b));
    for (const phone of phones) {
        await phone.hear();
        expect(phone.shows()).toEqual({ answer: club.answer, balancePence: club.balancePence, waiting: [] });
    }
    jest.clearAllTimers();
};

test('over a link that loses, delays and repeats, two phones end agreeing, in tap order, having paid once', async () => {
    jest.useFakeTimers();
    await fc.assert(fc.asyncProperty(moves, play), { seed: 2027, numRuns: 150 });
});
