import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AsRower, anOuting, openStuckOutbox } from '../../test/app/rower';
import { answerEntry } from '../src/services/outbox/answerEntry';
import SessionRow from './SessionRow';

test('an answer redraws only the row of its own session', async () => {
    jest.useFakeTimers();
    const outbox = await openStuckOutbox();
    const sessions = ['first', 'second', 'third'].map((id) => anOuting({ id }));
    const drawn = jest.fn();
    render(
        <NavigationContainer>
            <AsRower outbox={outbox}>
                {sessions.map((session) => (
                    <Profiler key={session.id} id={session.id} onRender={drawn}>
                        <SessionRow session={session} />
                    </Profiler>
                ))}
            </AsRower>
        </NavigationContainer>,
    );

    drawn.mockClear();
    await act(() => outbox.add(answerEntry(sessions[1], { state: 'signed_up' })));
    expect(screen.getAllByText('Pending')).toHaveLength(1);
    expect(drawn.mock.calls.map(([id]) => id)).toEqual(['second']);
});
