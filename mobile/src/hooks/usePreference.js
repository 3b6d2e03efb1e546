import { useStore } from 'zustand';
import { prefer, preferences } from '../services/preferences';

export const usePreference = (name, fallback = null) => [
    useStore(preferences, (chosen) => chosen[name]) ?? fallback,
    (value) => prefer(name, value),
];
