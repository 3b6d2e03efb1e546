import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../context/AccountContext';

export const useOutbox = () => useAccount().outbox;

/** The entries that match. A component redraws only when those change. */
export const useOutboxEntries = (matches) =>
    useStore(
        useOutbox().store,
        useShallow(({ entries }) => entries.filter(matches)),
    );
