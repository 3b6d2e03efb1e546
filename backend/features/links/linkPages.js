import { readJoinCode } from '../../../rules/clubs.js';
import { id } from '../../../rules/fields.js';
import { joiningPath, sessionPath } from '../../../rules/links.js';
import { smallPage } from '../../http/page.js';
import { limitGuesses } from '../../steps/limitGuesses.js';
import { findClub, findClubByCode } from '../clubs/queries.js';

const deadEnd = () =>
    smallPage({
        status: 404,
        title: 'This link does not work',
        text: 'It may have been cut short or replaced. Ask your club for a new one.',
    });

export const findInvitingClub = async (call) => {
    const code = readJoinCode(call.params.code);
    const club =
        code &&
        (await limitGuesses(call, { secret: 'joining link', target: code }, () => findClubByCode(call.db, code)));
    return club && { ...club, code };
};

export const joiningPage = async (call) => {
    try {
        const club = await findInvitingClub(call);
        if (!club) return deadEnd();
        return smallPage({
            title: `Join ${club.name}`,
            text: `Open the Stakeboat app to ask to join. If you have yet to install it, do that, then enter the code ${club.code}.`,
            appPath: joiningPath(club.code),
        });
    } catch (error) {
        if (error.code !== 'slow_down') throw error;
        return smallPage({ status: error.status, title: 'Check this link with your club', text: error.message });
    }
};

/** The session is not looked up, so the page does not even tell whether there is one. */
export const sessionPage = async ({ db, params }) => {
    const [clubId, sessionId] = [params.club, params.session].map((value) => id.safeParse(value).data);
    const club = clubId && sessionId && (await findClub(db, clubId));
    if (!club) return deadEnd();
    return smallPage({
        title: `A session at ${club.name}`,
        text: 'Members of the club can see it, and sign up, in the Stakeboat app.',
        appPath: sessionPath(clubId, sessionId),
    });
};
