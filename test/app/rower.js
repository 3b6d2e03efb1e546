import { AccountContext } from '../../mobile/src/context/AccountContext';
import { MembershipProvider } from '../../mobile/src/context/MembershipContext';
import { openOutbox } from '../../mobile/src/services/outbox/openOutbox';
import { NO_ANSWER } from '../../rules/answering';
import { memoryStorage } from './memoryStorage';

const HOUR = 3_600_000;
const membership = {
    id: 'jamie',
    clubId: 'club',
    timeZone: 'Europe/London',
    perOutingBilling: true,
    balancePence: 400,
};

export const anOuting = (fields) => ({
    id: 'outing',
    title: 'Eight',
    type: 'water',
    start: Date.now() + HOUR,
    end: Date.now() + 3 * HOUR,
    capacity: 8,
    signedUpCount: 1,
    feePence: 300,
    myAnswer: NO_ANSWER,
    ...fields,
});

/** The real outbox, on a link that never replies. */
export const openStuckOutbox = () =>
    openOutbox({
        storage: memoryStorage(),
        kinds: { answer: { send: () => new Promise(() => {}) } },
        newKey: Math.random,
    });

/** Draws its children for a member with £4 in a per-outing club. */
export const AsRower = ({ outbox, children }) => (
    <AccountContext value={{ outbox }}>
        <MembershipProvider membership={membership}>{children}</MembershipProvider>
    </AccountContext>
);
