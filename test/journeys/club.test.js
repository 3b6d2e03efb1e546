import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inHours, openClub } from '../../dev/openClub.js';
import startPush from '../../dev/standIns/push/start.js';
import { startJourneys } from '../support/journey.js';
import { planOuting } from '../support/outing.js';

const { server, phoneOf } = await startJourneys(startPush().settings);

const tapNotification = async ({ page }, title) => {
    const shown = await page.waitForFunction(
        (words) => window.device.notifications.find((each) => each.title === words),
        title,
    );
    await shown.evaluate((notification) => void notification.press());
};

test("an owner approves a rower and makes her captain, and her news is pushed to the owner's phone", async (context) => {
    const club = await openClub(server, { plan: 'free' });
    const applicant = await club.addApplicant({ name: 'Nina Foster' });
    const [owner, nina] = await Promise.all([phoneOf(context, club.owner), phoneOf(context, applicant)]);
    await owner.tap('Inbox, 1 unread');
    await owner.tap(/^Nina Foster has asked to join/);
    await owner.see('E-mail is off');
    await owner.tap('Approve Nina Foster');
    await owner.tap(/^2 of 20 members/);
    await owner.tap(/^Nina Foster/);
    await owner.tap(/^Roles/);
    await owner.tap('Captain', 'checkbox');
    await owner.tap('Save roles');

    await nina.tap('Post news');
    await nina.type('Headline', 'The landing stage is open');
    await nina.type('News', 'Mind the new boards.');
    await nina.tap('Post to the club');
    await nina.see(/^Nina Foster · /);

    await tapNotification(owner, 'The landing stage is open');
    await owner.see('Mind the new boards.');
    await owner.tap('Delete');
    await owner.tap('Delete the post');
    await nina.see('No news yet');
});

test('adding a session to the calendar twice makes one event, and a refusal falls back to sharing', async (context) => {
    const { club, rower, session, edit } = await planOuting(server);
    const phone = await phoneOf(context, rower);
    await phone.tap(/^Next session/);
    await phone.tap('Add to calendar');
    await phone.see('Added to your calendar.');

    const moved = await edit({ start: inHours(72), end: inHours(74), place: 'Top lock' });
    await phone.see('Top lock');
    await phone.tap('Add to calendar');
    await phone.see('Already in your calendar.');
    const events = Object.values(JSON.parse(await phone.page.evaluate(() => localStorage['device/calendarEvents'])));
    assert.deepEqual(
        events.map(({ title, startDate, location }) => [title, startDate, location]),
        [['Morning outing', moved.start, 'Top lock']],
    );

    await phone.page.evaluate(() => {
        window.device.set('calendar', 'refused');
        navigator.share = async ({ text }) => void (window.shared = text);
    });
    await phone.tap('Add to calendar');
    const shared = await phone.page.waitForFunction(() => window.shared);
    assert.match(
        await shared.jsonValue(),
        new RegExp(`^Morning outing.*Top lock.*/open/${club.id}/${session.id}$`, 's'),
    );
});
