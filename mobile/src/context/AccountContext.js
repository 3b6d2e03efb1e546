import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** `{accountId, queryClient, outbox, socket}`, or null when nobody is signed in. */
export const useAccount = () => useContext(AccountContext);
