import { AppState } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { appLock, loadAppLock, turnLockOn, unlock, watchAbsences } from './appLock';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {},
    ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'biometrics or passcode' },
    getSupportedBiometryType: async () => 'FaceID',
    hasGenericPassword: jest.fn(),
    getGenericPassword: jest.fn(),
    setGenericPassword: async () => ({}),
    resetGenericPassword: jest.fn(),
}));
jest.useFakeTimers();

const isLocked = () => appLock.getState().isLocked;
const become = (state) => AppState.addEventListener.mock.lastCall[1](state);

const launch = async ({ isOn }) => {
    Keychain.hasGenericPassword.mockResolvedValue(isOn);
    Keychain.getGenericPassword.mockResolvedValue({});
    await loadAppLock();
    watchAbsences();
};

const isLockedAfter = (awayMs) => {
    become('inactive');
    jest.setSystemTime(Date.now() + awayMs);
    become('background');
    become('active');
    return isLocked();
};

test('the app opens locked, and stays so until biometrics or the passcode succeed', async () => {
    await launch({ isOn: true });
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Cancelled')).mockResolvedValueOnce(false);
    expect([await unlock(), await unlock(), isLockedAfter(1000)]).toEqual([false, false, true]);
    expect([await unlock(), isLocked()]).toEqual([true, false]);
    expect(Keychain.getGenericPassword.mock.lastCall[0].accessControl).toBe('biometrics or passcode');
});

test('it locks after 60 seconds away and not before, or when the clock was turned back', async () => {
    await launch({ isOn: true });
    await unlock();
    expect([59_000, 59_000, 60_000].map(isLockedAfter)).toEqual([false, false, true]);
    await unlock();
    expect(isLockedAfter(-1000)).toBe(true);
});

test('a lock that could not be opened is not turned on', async () => {
    await launch({ isOn: false });
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Cancelled'));
    expect([await turnLockOn(), isLockedAfter(60_000)]).toEqual([false, false]);
    expect(Keychain.resetGenericPassword).toHaveBeenCalled();
    expect([await turnLockOn(), isLockedAfter(60_000)]).toEqual([true, true]);
});
