import { useStore } from 'zustand';
import { connection } from '../services/connection';

export const useIsOffline = () =>
    useStore(connection, ({ hasNetwork, serverReplied }) => !hasNetwork || !serverReplied);
