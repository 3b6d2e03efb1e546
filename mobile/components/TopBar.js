import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMembership } from '../src/context/MembershipContext';
import { themedStyles, TOUCH } from '../src/theme';
import AppText from './AppText';
import Avatar from './Avatar';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Tap from './Tap';
import UnreadButtons from './UnreadButtons';

/** `actions` replaces the unread buttons at the right. A form has none, and closes with a cross. */
const TopBar = ({ title, subtitle, isForm, actions }) => {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const navigation = useNavigation();
    const { key } = useRoute();
    const isFirst = useNavigationState((state) => state.routes[0].key === key);
    const membership = useMembership();
    const showsUnread = actions === undefined && membership && !isForm;

    return (
        <View style={[styles.bar, { paddingTop: top }]}>
            <Row gap={0} style={styles.content}>
                <Row style={styles.side}>
                    {!isFirst && (
                        <IconButton
                            icon={isForm ? 'close' : 'chevron-back'}
                            label="Back"
                            onPress={() => navigation.goBack()}
                        />
                    )}
                    {isFirst && membership && (
                        <Tap onPress={() => navigation.navigate('Settings')} style={styles.avatar}>
                            <Avatar label="Settings" isMe name={membership.name} />
                        </Tap>
                    )}
                </Row>
                <Column style={styles.titles}>
                    <AppText size="subheading" role="heading" centred lines={1} maxFontSizeMultiplier={1.2}>
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText size="tiny" tone="faint" centred lines={1}>
                            {subtitle}
                        </AppText>
                    )}
                </Column>
                <Row gap={0} style={[styles.side, styles.actions, showsUnread && styles.twoActions]}>
                    {showsUnread ? <UnreadButtons /> : actions}
                </Row>
            </Row>
        </View>
    );
};

const useStyles = themedStyles((colours) => ({
    bar: { backgroundColor: colours.card, borderBottomWidth: 1, borderBottomColor: colours.line },
    content: { minHeight: 52, paddingHorizontal: 8 },
    // The title is centred until it needs the room that a side is not using.
    side: { flex: 1, minWidth: TOUCH },
    titles: { flexShrink: 1, marginHorizontal: 4 },
    twoActions: { minWidth: TOUCH * 2 },
    actions: { justifyContent: 'flex-end' },
    avatar: { paddingLeft: 8 },
}));

export default TopBar;
