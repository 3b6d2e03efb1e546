import { fireEvent, render, screen } from '@testing-library/react-native';
import { NO_ANSWER } from '../../../rules/answering';
import { AsRower, anOuting, openStuckOutbox } from '../../../test/app/rower';
import AnswerButtons from './AnswerButtons';

const signedUp = {
    myAnswer: { ...NO_ANSWER, state: 'signed_up', version: 1 },
    myCharge: { status: 'paid', amountPence: 250 },
};

const show = async (fields) =>
    render(
        <AsRower outbox={await openStuckOutbox()}>
            <AnswerButtons session={anOuting(fields)} />
        </AsRower>,
    );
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

test("the Withdraw sheet promises what was paid, not today's fee", async () => {
    await show(signedUp);
    fireEvent.press(await button('Withdraw'));
    expect(screen.getByText('£2.50 returns to your balance')).toBeOnTheScreen();
    expect(screen.getByText('£6.50')).toBeOnTheScreen();
});

test('once the session has started, the Withdraw sheet says that the fee stays', async () => {
    await show({ ...signedUp, start: Date.now() });
    fireEvent.press(await button('Withdraw'));
    expect(screen.getByText('The £2.50 fee stays')).toBeOnTheScreen();
});
