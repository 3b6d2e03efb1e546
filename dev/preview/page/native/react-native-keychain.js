import { keychainSlot } from '../controls.js';

export const ACCESSIBLE = {};

export const getGenericPassword = async ({ service }) =>
    JSON.parse(localStorage.getItem(keychainSlot(service))) ?? false;

export const setGenericPassword = async (username, password, { service }) =>
    localStorage.setItem(keychainSlot(service), JSON.stringify({ username, password }));

export const resetGenericPassword = async ({ service }) => localStorage.removeItem(keychainSlot(service));
