import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { openAccount } from '../services/account';
import { credentials } from '../services/credentials';
import { AccountContext } from './AccountContext';

const signedOutCache = new QueryClient();

/** Opens the signed-in account's cache and outbox. Nothing is drawn meanwhile, so no screen outlives its account. */
export const AccountProvider = ({ children }) => {
    const { accountId, token } = useStore(credentials);
    const [opened, setOpened] = useState(null);

    useEffect(() => {
        if (!token) return undefined;
        const opening = openAccount({ accountId, token });
        opening.then(setOpened);
        return () => void opening.then((account) => account.close());
    }, [accountId, token]);

    const account = token ? opened : null;
    if (account?.token !== token) return null;
    return (
        <AccountContext key={token} value={account}>
            <QueryClientProvider client={account?.queryClient ?? signedOutCache}>{children}</QueryClientProvider>
        </AccountContext>
    );
};
