// Lays screenshots side by side into docs/pictures/. Run `npm run screenshots` first.
import sharp from 'sharp';

const GAP = 24;
const BACKGROUND = '#ebe7f7';
const WIDTH = 1280;

const STRIPS = {
    overview: ['answering-home', 'answering-session', 'coaching-crew', 'erg-globe'],
    sessions: ['answering-home-seated', 'answering-calendar', 'answering-session', 'answering-replies'],
    refusals: ['answering-unavailable', 'answering-full', 'answering-short', 'answering-top-up'],
    refunds: ['answering-withdraw', 'answering-cancelled', 'answering-home-pending', 'account-sign-out'],
    'signing-in': ['account-sign-in', 'account-create', 'account-lost-password', 'account-reset-code'],
    joining: ['account-uninvited', 'account-join-by-link', 'account-waiting', 'account-club-picker'],
    settings: ['account-settings', 'account-locked', 'account-details', 'account-delete'],
    club: ['club-tab-owner', 'club-admin', 'club-settings', 'club-permissions'],
    members: ['club-qr-code', 'club-members', 'club-member-managed', 'club-member-roles'],
    news: ['club-news-on-home', 'club-news', 'club-news-post', 'club-news-editor'],
    notices: ['club-inbox', 'club-notifications', 'answering-home-cancelled', 'club-session-links'],
    coaching: ['coaching-new-session', 'coaching-edit-later', 'coaching-boats', 'coaching-dragging'],
    boats: ['fleet-boats', 'fleet-boat', 'fleet-book', 'fleet-new-boat'],
    damage: ['fleet-report', 'fleet-report-pending', 'fleet-unsafe', 'fleet-damage'],
    payments: ['money-payments', 'money-pay', 'money-past-charges', 'money-statement'],
    treasury: ['money-treasury', 'money-new-charge', 'money-member', 'money-late-withdrawals'],
    'top-ups': ['money-top-up', 'money-top-up-sent', 'money-waiting-top-ups', 'money-adjust'],
    erg: ['erg-log', 'erg-new', 'erg-result', 'erg-bests'],
    globe: ['erg-logbook', 'erg-globe', 'erg-leaderboard', 'erg-gauge'],
    conversations: ['chat-list', 'chat-new-message', 'chat-new-channel', 'chat-members'],
    messages: ['chat-thread', 'chat-report', 'chat-block', 'chat-blocked'],
    oversight: ['chat-oversight', 'chat-oversight-thread', 'chat-reports', 'chat-action-report'],
};

for (const [name, scenes] of Object.entries(STRIPS)) {
    const screenshots = scenes.map((scene) => `screenshots/${scene}-390-light.png`);
    const strip = await sharp(screenshots, { join: { across: scenes.length, shim: GAP, background: BACKGROUND } })
        .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background: BACKGROUND })
        .png()
        .toBuffer();
    await sharp(strip).resize(WIDTH).webp({ quality: 72 }).toFile(`docs/pictures/${name}.webp`);
}
