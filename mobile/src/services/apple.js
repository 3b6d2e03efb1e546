import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { LONGEST_NAME } from '../../../rules/accounts';

const nameFrom = (...parts) => parts.filter(Boolean).join(' ').slice(0, LONGEST_NAME);

const askOnIos = async () => {
    const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        // In the other order Apple leaves the name out.
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    return { identityToken, nonce, authorizationCode, name: nameFrom(fullName?.givenName, fullName?.familyName) };
};

const askOnAndroid = async ({ clientId, redirectUri }) => {
    const { ResponseType, Scope } = appleAuthAndroid;
    appleAuthAndroid.configure({ clientId, redirectUri, responseType: ResponseType.ALL, scope: Scope.ALL });
    const { id_token: identityToken, nonce, code: authorizationCode, user } = await appleAuthAndroid.signIn();
    return { identityToken, nonce, authorizationCode, name: nameFrom(user?.name?.firstName, user?.name?.lastName) };
};

const wasCancelled = ({ code, message }) =>
    appleAuth.isSupported ? code === appleAuth.Error.CANCELED : message === appleAuthAndroid.Error.SIGNIN_CANCELLED;

/** `platforms` says which kinds of phone the server has set Apple up for. */
export const canAskApple = (platforms) =>
    Boolean(appleAuth.isSupported ? platforms.ios : appleAuthAndroid.isSupported && platforms.android);

/** Shows Apple's sheet. Gives what the server needs, or null when the person backs out. */
export const askApple = (platforms) =>
    (appleAuth.isSupported ? askOnIos() : askOnAndroid(platforms.android)).catch((error) => {
        if (wasCancelled(error)) return null;
        throw new Error('Apple could not sign you in. Try again, or use a password.');
    });
