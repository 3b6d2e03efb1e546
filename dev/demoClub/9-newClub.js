import { openClub } from '../openClub.js';

export default async ({ server, people }) => {
    const { owner } = await openClub(server, { name: 'Millbeck RC', plan: 'free', owner: { name: 'Ruth Hale' } });
    people.ruth = { ...owner, note: 'Owner of a new, empty club' };
};
