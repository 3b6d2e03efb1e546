import { createStore } from 'zustand';
import { storage } from './storage';

const STORAGE_KEY = 'preferences';

/** Choices that belong to this phone, such as its appearance. */
export const preferences = createStore(() => ({}));

export const loadPreferences = async () => preferences.setState(JSON.parse(await storage.getItem(STORAGE_KEY)) ?? {});

export const prefer = (name, value) => {
    preferences.setState({ [name]: value });
    return storage.setItem(STORAGE_KEY, JSON.stringify(preferences.getState()));
};
