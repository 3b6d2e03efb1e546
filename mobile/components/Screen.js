import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, themedStyles } from '../src/theme';
import ActionBar from './ActionBar';
import OfflineStrip from './OfflineStrip';
import PullToRefresh from './PullToRefresh';
import TopBar from './TopBar';

/**
 * The frame of every screen: the top bar (which takes the other props), the offline strip, the content and a
 * `footer` that stays above the keyboard. Pass `scrolls={false}` when the content is a list of its own.
 */
const Screen = ({ refreshedAt, footer, scrolls = true, children, ...topBar }) => {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <TopBar {...topBar} />
            <OfflineStrip refreshedAt={refreshedAt} />
            <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
                {scrolls ? (
                    <ScrollView
                        refreshControl={topBar.isForm ? undefined : <PullToRefresh />}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
            </View>
            {footer && <ActionBar bottomInset={bottomInset}>{footer}</ActionBar>}
        </KeyboardAvoidingView>
    );
};

const useStyles = themedStyles((colours) => ({
    screen: { flex: 1, backgroundColor: colours.page },
    body: { flex: 1 },
    content: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: GAP },
}));

export default Screen;
