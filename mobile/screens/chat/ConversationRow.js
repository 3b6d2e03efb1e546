import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { firstName } from '../../../rules/words';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Column from '../../components/Column';
import CountBadge from '../../components/CountBadge';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { GAP } from '../../src/theme';

const PICTURE = 46;

const previewOf = ({ lastMessage, partner }, memberId) => {
    if (!lastMessage) return 'No messages yet';
    const words = lastMessage.body.trim().replace(/\s+/g, ' ');
    if (lastMessage.authorId === memberId) return `You: ${words}`;
    return partner ? words : `${firstName(lastMessage.authorName)}: ${words}`;
};

const Picture = ({ channel }) => {
    if (channel.partner) return <Avatar name={channel.name} size={PICTURE} />;
    if (channel.kind === 'dm') return <IconTile icon="chatbubbles-outline" tone="blue" size={PICTURE} />;
    return <IconTile icon={channel.isGeneral ? 'megaphone-outline' : 'people-outline'} size={PICTURE} />;
};

const ConversationRow = ({ channel }) => {
    const navigation = useNavigation();
    const { time, memberId } = useClubScope();
    const { name, unreadCount, overseen, activeAt } = channel;
    const isUnread = unreadCount > 0;
    const preview = previewOf(channel, memberId);
    const when = time.day(activeAt) === time.day() ? time.clock(activeAt) : time.nearDay(activeAt);

    return (
        <Card
            accessibilityHint={overseen ? 'Visible to officers' : undefined}
            onPress={() => navigation.navigate('Thread', { channelId: channel.id })}
            style={styles.card}
        >
            <Picture channel={channel} />
            <Column fill gap={2}>
                <Row>
                    <Row fill gap={4}>
                        <AppText size={isUnread ? 'bold' : 'strong'} lines={channel.oversight ? 2 : 1}>
                            {name}
                        </AppText>
                        {overseen && !channel.oversight && <Icon name="shield-checkmark" size={14} tone="blue" />}
                    </Row>
                    <AppText size="tiny" tone={isUnread ? 'blue' : 'faint'}>
                        {when}
                    </AppText>
                </Row>
                <Row spread>
                    <AppText size="small" tone={isUnread ? 'ink' : 'second'} lines={1}>
                        {preview}
                    </AppText>
                    <CountBadge count={unreadCount} />
                </Row>
            </Column>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: GAP },
});

export default memo(ConversationRow);
