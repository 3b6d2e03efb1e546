import { randomUUID } from 'node:crypto';
import { tasks } from '../backend/operator/tasks.js';
import { apiClient } from './apiClient.js';

export const inHours = (hours, from = Date.now()) =>
    new Date(new Date(from).getTime() + hours * 3_600_000).toISOString();

export const openAccount = async (
    url,
    { name = 'Alex Rower', email = `${randomUUID()}@example.com`, password = randomUUID() } = {},
) => {
    const { token } = await apiClient(url).post('/auth/register', { name, email, password });
    return { name, email, password, token, ...apiClient(url, { token }) };
};

/** Makes a club on a server as its people would, for the demo, the tests and the benchmarks. */
export const openClub = async (
    { url, db },
    { name = 'Test RC', plan = 'paid', timeZone, owner: founder, ...settings } = {},
) => {
    const { id: clubId, ownerCode } = await tasks.createClub(db, { name, plan, timeZone });

    const join = async (code, { birthDate = '1990-05-17', ...person } = {}) => {
        const account = await openAccount(url, person);
        const { id } = await account.post('/clubs/join', { code, birthDate });
        const client = apiClient(url, { token: account.token, clubId });
        const answer = (session, state, { key, ...fields } = {}) =>
            client.try.post(`/sessions/${session.id}/attendance`, { state, ...fields }, { key });
        const membership = async () => (await client.get('/me')).memberships.find((each) => each.id === id);
        return { ...account, ...client, id, clubId, answer, membership };
    };

    const owner = await join(ownerCode, { name: 'Margaret Ellis', ...founder });
    const { joinCode } = await owner.patch('', settings);
    const addApplicant = (person) => join(joinCode, person);

    const addMember = async ({ roles, balancePence, ...person } = {}) => {
        const member = await addApplicant(person);
        await owner.patch(`members/${member.id}`, { status: 'active', roles });
        if (balancePence) {
            await owner.post('ledger', { memberId: member.id, amountPence: balancePence, note: 'Opening balance' });
        }
        return member;
    };

    const addSession = async ({ start = inHours(24), ...fields } = {}) => {
        const made = await owner.post('sessions', {
            title: 'Morning outing',
            type: 'water',
            start,
            end: inHours(2, start),
            ...fields,
        });
        return made.items[0];
    };

    return { id: clubId, joinCode, owner, addApplicant, addMember, addSession };
};
