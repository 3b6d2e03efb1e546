import { useState } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useAccount } from '../../src/context/AccountContext';
import { useAppLock } from '../../src/hooks/useAppLock';
import LockScreen from './LockScreen';

// The lock must cover an open sheet too. iOS will not show a second modal beside the first.
const AboveSheets = ({ children }) =>
    Platform.OS === 'ios' ? (
        <FullWindowOverlay>{children}</FullWindowOverlay>
    ) : (
        <Modal aria-label="App lock" statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
            {children}
        </Modal>
    );

/** Hides a signed-in app while it is locked or in the app switcher. Once drawn, its screens keep what was typed. */
const LockGate = ({ children }) => {
    const { isLocked, leftAt } = useAppLock();
    const isHidden = useAccount() !== null && (isLocked || leftAt !== null);
    const [hasShown, setShown] = useState(false);
    if (!isHidden && !hasShown) setShown(true);

    return (
        <>
            <View collapsable={false} aria-hidden={isHidden} style={[styles.app, isHidden && styles.hidden]}>
                {hasShown && children}
            </View>
            {isHidden && (
                <AboveSheets>
                    <LockScreen isLocked={isLocked} />
                </AboveSheets>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    app: { flex: 1 },
    hidden: { opacity: 0, pointerEvents: 'none' },
});

export default LockGate;
