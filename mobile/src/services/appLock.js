import { AppState, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { createStore } from 'zustand';

const GRACE_MS = 60_000;

// The lock is a keychain item that only the phone's owner can read. Like the token, it outlasts a reinstall on iOS.
const service = 'app.stakeboat.lock';

const BIOMETRY_NAMES = {
    FaceID: 'Face ID',
    TouchID: 'Touch ID',
    OpticID: 'Optic ID',
    Fingerprint: 'your fingerprint',
    Face: 'your face',
    Iris: 'your iris',
};

/** `biometry` names what the phone unlocks with, or is null. `leftAt` is set while the app is out of the front. */
export const appLock = createStore(() => ({ isOn: false, isLocked: false, leftAt: null, biometry: null }));

const guarded = (title) => ({
    service,
    authenticationPrompt: { title },
    // Before Android 11, one prompt cannot offer both.
    accessControl:
        Platform.OS === 'android' && Platform.Version < 30
            ? Keychain.ACCESS_CONTROL.BIOMETRY_ANY
            : Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
});

const recognisesOwner = (title) => Keychain.getGenericPassword(guarded(title)).then(Boolean, () => false);

const readBiometry = async () =>
    appLock.setState({ biometry: BIOMETRY_NAMES[await Keychain.getSupportedBiometryType().catch(() => null)] ?? null });

export const loadAppLock = async () => {
    const isOn = await Keychain.hasGenericPassword({ service }).catch(() => true);
    appLock.setState({ isOn, isLocked: isOn });
    await readBiometry();
};

export const liftLock = () => appLock.setState({ isLocked: false, leftAt: null });

/** Asks for biometrics or the passcode, and says whether the app is now open. */
export const unlock = async () => {
    const isOwner = await recognisesOwner('Unlock Stakeboat');
    if (isOwner) liftLock();
    return isOwner;
};

export const turnLockOff = async () => {
    await Keychain.resetGenericPassword({ service });
    appLock.setState({ isOn: false });
};

/** The lock is tried once first, so that nobody turns on one that they cannot open. Says whether it is on. */
export const turnLockOn = async () => {
    const title = 'Turn on app lock';
    const accessible = Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
    const works = await Keychain.setGenericPassword('lock', 'on', { ...guarded(title), accessible }).then(
        () => recognisesOwner(title),
        () => false,
    );
    if (works) appLock.setState({ isOn: true });
    else await turnLockOff();
    return works;
};

/** Locks the app when it comes back after a minute away. Gives the function that stops. */
export const watchAbsences = () => {
    const watch = AppState.addEventListener('change', (state) => {
        const { isOn, isLocked, leftAt } = appLock.getState();
        if (state === 'active') readBiometry();
        if (!isOn || isLocked) return;
        const now = Date.now();
        const since = leftAt ?? now;
        // A clock that was turned back counts as a long absence.
        const wasLong = now - since >= GRACE_MS || now < since;
        appLock.setState(state === 'active' ? { isLocked: wasLong, leftAt: null } : { leftAt: since });
    });
    return () => watch.remove();
};
