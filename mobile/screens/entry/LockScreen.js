import { useCallback, useEffect, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import LogoMark from '../../components/LogoMark';
import { useSignOut } from '../../src/hooks/account';
import { useAppLock } from '../../src/hooks/useAppLock';
import { unlock } from '../../src/services/appLock';
import { GAP, themedStyles } from '../../src/theme';

const Unlocking = () => {
    const signOut = useSignOut();
    const [stage, setStage] = useState('asking');
    const ask = useCallback(async () => {
        setStage('asking');
        if (!(await unlock())) setStage('refused');
    }, []);

    useEffect(() => {
        Keyboard.dismiss();
        ask();
    }, [ask]);

    // A sheet would open beneath the lock, so the question about signing out is asked in place.
    return (
        <>
            {stage === 'refused' && (
                <InlineNotice isNews tone="amber" icon="lock-closed" text="Your phone did not confirm that it's you." />
            )}
            {stage === 'leaving' && (
                <InlineNotice
                    isNews
                    title="Sign out of this phone?"
                    text="You need signal to sign in again. Answers, results and reports wait until then. Unsent messages are lost."
                />
            )}
            <Button icon="lock-open-outline" title="Unlock" busy={stage === 'asking'} onPress={ask} />
            {stage === 'leaving' ? (
                <Button kind="caution" title="Sign out" onPress={signOut} />
            ) : (
                <Button kind="link" title="Can't unlock?" onPress={() => setStage('leaving')} />
            )}
        </>
    );
};

/** Unless `isLocked`, it is only the cover that the app switcher shows. */
const LockScreen = ({ isLocked }) => {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const { biometry } = useAppLock();

    return (
        <ScrollView
            bounces={false}
            style={styles.screen}
            contentContainerStyle={[styles.content, { paddingTop: top + GAP, paddingBottom: bottom + GAP }]}
        >
            <Column centred gap={8} style={styles.mark}>
                <LogoMark size={96} />
                <AppText size="title" role="heading" centred style={styles.title}>
                    {isLocked ? 'Stakeboat is locked' : 'Stakeboat'}
                </AppText>
                {isLocked && (
                    <AppText tone="second" centred>
                        Unlock with {biometry ? `${biometry} or ` : ''}your passcode.
                    </AppText>
                )}
            </Column>
            {isLocked && <Unlocking />}
        </ScrollView>
    );
};

const useStyles = themedStyles((colours) => ({
    screen: { flex: 1, backgroundColor: colours.page },
    content: { flexGrow: 1, paddingHorizontal: 24, gap: GAP },
    mark: { flexGrow: 1, justifyContent: 'center' },
    title: { marginTop: GAP },
}));

export default LockScreen;
