import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as newKey } from 'uuid';
import { useClubScope } from '../context/MembershipContext';
import { readTopicsAgain } from '../services/cache';

/**
 * A mutation that needs the network. `write` is called with the club's id, the input and request options, and the
 * `topics` are read again afterwards. The same input keeps its idempotency key until its outcome is known, so
 * neither a double tap nor a retry after a lost reply does the work twice.
 */
export const useSave = (write, topics = []) => {
    const { clubId } = useClubScope();
    const queryClient = useQueryClient();
    const keys = useRef(new Map()).current;

    return useMutation({
        mutationFn: (input) => {
            const attempt = JSON.stringify(input);
            if (!keys.has(attempt)) keys.set(attempt, newKey());
            return write(clubId, input, { key: keys.get(attempt) });
        },
        onSettled: (_reply, error, input) => {
            if (error && !error.isRefusal) return;
            keys.delete(JSON.stringify(input));
            readTopicsAgain(queryClient, topics);
        },
    });
};
