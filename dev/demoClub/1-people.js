import { clubTime, DEFAULT_TIME_ZONE } from '../../rules/clubTime.js';
import { firstName } from '../../rules/words.js';
import { openClub } from '../openClub.js';

const PASSWORD = 'easy-oars-2k';

// Those with a note are offered beside the phone.
const MEMBERS = [
    { name: 'Jamie Reid', balancePence: 500, note: 'Member with £5 of credit' },
    { name: 'Isla Grant', note: "Seated in tomorrow's eight" },
    { name: 'Meg Doyle', balancePence: 200, note: 'Cannot afford the next fee' },
    { name: 'Evie Shaw', age: 15, note: 'Junior' },
    { name: 'Tom Okafor', roles: ['coach'], note: 'Coach' },
    { name: 'Priya Nair', roles: ['captain'], note: 'Captain' },
    { name: 'David Lowe', roles: ['treasurer'], age: 58, note: 'Treasurer' },
    { name: 'Sian Pritchard', roles: ['safeguarding'], age: 47, note: 'Safeguarding officer' },
    ...['Owen Price', 'Lucy Chen', 'Cara Walsh', 'Amara Obi', 'Ben Carter', 'Sam Patel', 'Zoe Marsh', 'Freya Holt'].map(
        (name) => ({ name }),
    ),
    { name: 'Leo Kaur', age: 16 },
];

const loginOf = (name) => ({ email: `${firstName(name).toLowerCase()}@ashcombe.test`, password: PASSWORD });

export default async (demo) => {
    demo.time = clubTime(DEFAULT_TIME_ZONE);
    demo.club = await openClub(demo.server, {
        name: 'Ashcombe RC',
        plan: 'free',
        owner: loginOf('Margaret'),
        perOutingBilling: true,
        bankName: 'Ashcombe Rowing Club',
        sortCode: '00-41-27',
        accountNo: '20417735',
    });

    demo.people = {};
    for (const { note, age = 29, ...member } of MEMBERS) {
        const birthDate = demo.time.day(demo.time.at().subtract({ years: age, months: 4 }));
        const joined = await demo.club.addMember({ balancePence: 4000, birthDate, ...loginOf(member.name), ...member });
        demo.people[firstName(member.name).toLowerCase()] = { ...joined, note };
    }
    demo.people.margaret = { ...demo.club.owner, note: 'Owner' };
};
