import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { logIn, logOut, readMe } from '../api/accounts';
import { useAccount } from '../context/AccountContext';
import { eraseCache } from '../services/cache';
import { credentials, forgetCredentials, keepCredentials } from '../services/credentials';

export const useMe = () => useQuery({ queryKey: ['me'], queryFn: ({ signal }) => readMe({ signal }) });

export const useHasLapsed = () => useStore(credentials).lapsed;

export const signIn = async (details) => {
    const { token } = await logIn(details);
    const { id } = await readMe({ token });
    await keepCredentials({ accountId: id, token });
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
