import { clubTime } from '../../../rules/clubTime';
import { placeInThread } from './threadLayout';

test("a run of bubbles ends with a new author, a pause or midnight in the club's zone", () => {
    const messages = [
        ['isla', '23:01'],
        ['isla', '22:59'],
        ['isla', '22:42'],
        ['isla', '22:41'],
        ['jamie', '22:40'],
    ].map(([authorId, clock]) => ({ authorId, createdAt: `2027-07-01T${clock}:00Z` }));
    const places = messages.map((_, index) => placeInThread(messages, index, clubTime('Europe/London')));

    expect(places.map(({ opensDay }) => opensDay)).toEqual([true, false, false, false, true]);
    expect(places.map(({ opensRun }) => opensRun)).toEqual([true, true, false, true, true]);
    expect(places.map(({ closesRun }) => closesRun)).toEqual([true, true, true, false, true]);
});
