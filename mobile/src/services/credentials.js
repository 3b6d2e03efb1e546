import * as Keychain from 'react-native-keychain';
import { createStore } from 'zustand';

const service = 'app.stakeboat.account';
const NOBODY = { accountId: undefined, token: undefined };

/** Who is signed in. `lapsed` is true when it was the server that signed them out. */
export const credentials = createStore(() => ({ ...NOBODY, lapsed: false }));

export const loadCredentials = async () => {
    const kept = await Keychain.getGenericPassword({ service });
    if (kept) credentials.setState({ accountId: kept.username, token: kept.password });
};

export const keepCredentials = async ({ accountId, token }) => {
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await Keychain.setGenericPassword(accountId, token, { service, accessible });
    credentials.setState({ accountId, token, lapsed: false });
};

export const forgetCredentials = async ({ lapsed = false } = {}) => {
    credentials.setState({ ...NOBODY, lapsed });
    await Keychain.resetGenericPassword({ service });
};
