import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
    deleteMe,
    logIn,
    logInWithApple,
    logInWithCode,
    logOut,
    readMe,
    readSignInOptions,
    register,
} from '../api/accounts';
import { useAccount } from '../context/AccountContext';
import { liftLock } from '../services/appLock';
import { askApple, canAskApple } from '../services/apple';
import { eraseCache } from '../services/cache';
import { credentials, forgetCredentials, keepCredentials } from '../services/credentials';

export { askForResetCode, changePassword } from '../api/accounts';

export const useMe = () => useQuery({ queryKey: ['me'], queryFn: ({ signal }) => readMe({ signal }) });

export const useHasLapsed = () => useStore(credentials).lapsed;

const signingInBy = (request) => async (details) => {
    const { token } = await request(details);
    const { id } = await readMe({ token });
    liftLock();
    await keepCredentials({ accountId: id, token });
};

export const signIn = signingInBy(logIn);

export const signInWithCode = signingInBy(logInWithCode);

export const createAccount = signingInBy(register);

/** The function that signs in with Apple, or null unless both the server and this phone can. */
export const useAppleSignIn = () => {
    const { data } = useQuery({
        queryKey: ['signInOptions'],
        queryFn: ({ signal }) => readSignInOptions({ signal }),
        retry: true,
    });
    if (!data?.apple || !canAskApple(data.apple)) return null;
    return async () => {
        const identity = await askApple(data.apple);
        if (identity) await signingInBy(logInWithApple)(identity);
    };
};

/** Signs out at once, signal or not. The outbox stays on the phone for this account's return. */
export const useSignOut = () => {
    const { accountId, token, close } = useAccount();
    return async () => {
        close();
        await Promise.all([forgetCredentials(), eraseCache(accountId)]);
        // With no signal the token is simply forgotten, and lapses by itself.
        logOut({ token }).catch(() => {});
    };
};

export const useDeleteAccount = () => {
    const { outbox } = useAccount();
    const signOut = useSignOut();
    return async () => {
        await deleteMe();
        await signOut();
        await Promise.all(outbox.store.getState().entries.map(outbox.dismiss));
    };
};
