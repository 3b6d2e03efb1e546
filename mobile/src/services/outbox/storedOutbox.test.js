import { waitFor } from '@testing-library/react-native';
import stored from '../../../../test/stored/0.1.0.outbox.json';
import { offlineError } from '../../api/ApiError';
import client from '../../api/client';
import { openAccount } from '../account';
import { storage } from '../storage';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('../socket', () => ({ openSocket: () => ({ socket: { on: () => {} }, close: () => {} }) }));

test('the outbox of release 0.1.0 opens whole, and what was waiting is sent as it was tapped', async () => {
    jest.useFakeTimers();
    const post = jest.spyOn(client, 'post').mockRejectedValue(offlineError());
    await storage.setItem('outbox/jamie', JSON.stringify(stored));
    const { outbox, close } = await openAccount({ accountId: 'jamie' });

    await waitFor(() => expect(post).toHaveBeenCalledTimes(3));
    close();
    const [answer, erg, damage] = stored.entries;
    expect(post.mock.calls.map(([path, body, { key }]) => [path, body, key])).toEqual([
        [`/sessions/${answer.subject}/attendance`, { ...answer.body, replaces: answer.replaces }, answer.key],
        [`/clubs/${erg.clubId}/erg-results`, erg.body, erg.key],
        [`/clubs/${damage.clubId}/damage`, damage.body, damage.key],
    ]);
    expect(outbox.store.getState().entries).toEqual(stored.entries);
});
