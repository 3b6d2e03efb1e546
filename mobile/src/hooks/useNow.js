import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const TICK_MS = 10_000;

/** The time, kept fresh so that a screen left open notices a session starting. */
export const useNow = () => {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const tick = () => setNow(Date.now());
        const timer = setInterval(tick, TICK_MS);
        const stopForeground = focusManager.subscribe(tick);
        return () => {
            clearInterval(timer);
            stopForeground();
        };
    }, []);
    return now;
};
