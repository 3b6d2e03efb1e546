export const keychainSlot = (service) => `keychain/${service}`;

/** Puts an account's token where the app will find it, or with no account takes it away. */
export const signInAs = (storage, account) =>
    storage.setItem(
        keychainSlot('app.stakeboat.account'),
        JSON.stringify(account ? { username: account.id, password: account.token } : false),
    );
