import { fireEvent, render, screen } from '@testing-library/react-native';
import { NO_ANSWER } from '../../../rules/answering';
import { memoryStorage } from '../../../test/app/memoryStorage';
import { AccountContext } from '../../src/context/AccountContext';
import { MembershipProvider } from '../../src/context/MembershipContext';
import { openOutbox } from '../../src/services/outbox/openOutbox';
import AnswerButtons from './AnswerButtons';

const HOUR = 3_600_000;
const membership = {
    id: 'jamie',
    clubId: 'club',
    timeZone: 'Europe/London',
    perOutingBilling: true,
    balancePence: 400,
};
const signedUp = {
    myAnswer: { ...NO_ANSWER, state: 'signed_up', version: 1 },
    myCharge: { status: 'paid', amountPence: 250 },
};

const show = async (fields) => {
    const session = {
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
    };
    const kinds = { answer: { send: () => new Promise(() => {}) } };
    const outbox = await openOutbox({ storage: memoryStorage(), kinds, newKey: Math.random });
    render(
        <AccountContext value={{ outbox }}>
            <MembershipProvider membership={membership}>
                <AnswerButtons session={session} />
            </MembershipProvider>
        </AccountContext>,
    );
};
const button = (name) => screen.findByRole('button', { name });

beforeEach(() => jest.useFakeTimers());

test('a sign-up waits with Undo, and Undo brings the choices back', async () => {
    await show();
    fireEvent.press(await button('Sign up'));
    fireEvent.press(await button('Undo'));
    expect(await button('Sign up')).toBeEnabled();
});

test('a full session cannot be joined but can be declined', async () => {
    await show({ signedUpCount: 8 });
    expect(await button('Full')).toBeDisabled();
    expect(await button("Can't make it")).toBeEnabled();
});

test('the Withdraw sheet promises what was paid, not today’s fee', async () => {
    await show(signedUp);
    fireEvent.press(await button('Withdraw'));
    expect(screen.getByText('£2.50 returns to your balance')).toBeOnTheScreen();
    expect(screen.getByText('£6.50')).toBeOnTheScreen();
});

test('once the session has started, the Withdraw sheet says that the fee stays', async () => {
    await show({ ...signedUp, start: Date.now() - HOUR });
    fireEvent.press(await button('Withdraw'));
    expect(screen.getByText('The £2.50 fee stays')).toBeOnTheScreen();
});
