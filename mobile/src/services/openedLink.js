import { Linking } from 'react-native';
import { createStore } from 'zustand';
import { joiningPath, sessionPath } from '../../../rules/links';

const UUID = '([\\da-f-]{36})';
const JOINING = new RegExp(`/${joiningPath('([\\w-]+)')}`, 'i');
const SESSION = new RegExp(`/${sessionPath(UUID, UUID)}`);

/** The link that opened the app, as `{code}` or `{clubId, sessionId}`. It waits here through sign-in and the lock. */
export const openedLink = createStore(() => ({ link: null }));

export const forgetLink = () => openedLink.setState({ link: null });

const noteLink = (url) => {
    const [, code] = JOINING.exec(url) ?? [];
    const [, clubId, sessionId] = SESSION.exec(url) ?? [];
    if (code || clubId) openedLink.setState({ link: code ? { code } : { clubId, sessionId } });
};

/** Gives the function that stops. */
export const watchLinks = () => {
    Linking.getInitialURL().then((url) => url && noteLink(url));
    const watch = Linking.addEventListener('url', ({ url }) => noteLink(url));
    return () => watch.remove();
};
