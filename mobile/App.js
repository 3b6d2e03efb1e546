import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toast from './components/Toast';
import AppNavigation from './navigation/AppNavigation';
import LockGate from './screens/entry/LockGate';
import { AccountProvider } from './src/context/AccountProvider';
import { loadAppLock, watchAbsences } from './src/services/appLock';
import { watchConnection } from './src/services/connection';
import { loadCredentials } from './src/services/credentials';
import { watchLinks } from './src/services/openedLink';
import { loadPreferences } from './src/services/preferences';
import { PaletteProvider } from './src/theme';

const App = () => {
    const [isReady, setReady] = useState(false);

    useEffect(() => {
        Promise.allSettled([loadCredentials(), loadAppLock(), loadPreferences()]).then(() => setReady(true));
        const stoppers = [watchConnection(), watchAbsences(), watchLinks()];
        return () => stoppers.forEach((stop) => stop());
    }, []);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <PaletteProvider>
                    {isReady && (
                        <AccountProvider>
                            <LockGate>
                                <AppNavigation />
                            </LockGate>
                        </AccountProvider>
                    )}
                    <Toast />
                </PaletteProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1 },
});

export default App;
