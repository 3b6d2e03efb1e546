import { Share } from 'react-native';
import { joiningPath, sessionPath } from '../../../rules/links';
import { SERVER_URL } from '../config';
import { sessionLabel } from '../utils/sessionWords';
import { copyText } from './clipboard';
import { showToast } from './toast';

export const joiningLink = (club) => `${SERVER_URL}/${joiningPath(club.joinCode)}`;

export const sessionLink = (session) => `${SERVER_URL}/${sessionPath(session.clubId, session.id)}`;

const share = (message) =>
    Share.share({ message }).catch(() => {
        copyText(message);
        showToast('Link copied.', 'Paste it into a message.');
    });

export const shareJoiningLink = (club) =>
    share(`Join ${club.name} on Stakeboat with the code ${club.joinCode}, or follow this link:\n${joiningLink(club)}`);

export const shareSession = (session, time) =>
    share([sessionLabel(session, time), session.place, sessionLink(session)].filter(Boolean).join('\n'));
