import { useStore } from 'zustand';
import { appLock } from '../services/appLock';

export const useAppLock = () => useStore(appLock);
