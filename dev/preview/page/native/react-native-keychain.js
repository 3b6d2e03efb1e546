// The browser's own question stands in for Face ID. The device switch `biometrics: 'none'` takes Face ID away.
import { keychainSlot } from '../controls.js';

export const ACCESSIBLE = {};
export const ACCESS_CONTROL = { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' };

const kept = (service) => JSON.parse(localStorage.getItem(keychainSlot(service))) ?? false;

export const getSupportedBiometryType = async () =>
    localStorage.getItem('device/biometrics') === 'none' ? null : 'FaceID';

export const hasGenericPassword = async ({ service }) => Boolean(kept(service));

export const getGenericPassword = async ({ service, authenticationPrompt }) => {
    if (kept(service).accessControl) {
        // The question halts the page, so the screen behind it is drawn first.
        await new Promise(requestAnimationFrame).then(() => new Promise(setTimeout));
        if (!confirm(`Face ID: ${authenticationPrompt.title}`)) throw new Error('User canceled the operation.');
    }
    return kept(service);
};

export const setGenericPassword = async (username, password, { service, accessControl }) =>
    localStorage.setItem(keychainSlot(service), JSON.stringify({ username, password, accessControl }));

export const resetGenericPassword = async ({ service }) => localStorage.removeItem(keychainSlot(service));
