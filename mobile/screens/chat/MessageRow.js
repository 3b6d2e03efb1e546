import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Row from '../../components/Row';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { useIsInFlight } from '../../src/hooks/thread';
import { TOUCH } from '../../src/theme';
import { rolesInWords } from '../../src/utils/roleWords';
import Bubble from './Bubble';
import NotSent from './NotSent';

const bylineOf = ({ authorName, authorRoles }) =>
    authorRoles.length > 1 ? `${authorName} · ${rolesInWords(authorRoles)}` : authorName;

const MessageRow = ({ message, opensDay, opensRun, closesRun, namesAuthor, onChoose, onResend, onDiscard }) => {
    const navigation = useNavigation();
    const { time, memberId } = useClubScope();
    const { authorId, authorName } = message;
    const isMine = authorId === memberId;
    const isSending = useIsInFlight(message) && !message.seq;
    const hasFailed = !isSending && !message.seq;
    const showsAuthor = namesAuthor && !isMine;

    return (
        <View style={opensRun ? styles.apart : styles.close}>
            {opensDay && (
                <AppText size="caps" tone="faint" role="heading" centred style={styles.day}>
                    {time.nearDay(message.createdAt)}
                </AppText>
            )}
            {showsAuthor && opensRun && (
                <AppText size="tiny" tone="second" lines={1} style={styles.byline}>
                    {bylineOf(message)}
                </AppText>
            )}
            <Row gap={0} style={isMine ? styles.mine : styles.theirs}>
                {showsAuthor && (
                    <View style={styles.gutter}>
                        {closesRun && (
                            <Tap
                                onPress={() => navigation.navigate('Member', { memberId: authorId })}
                                style={styles.avatar}
                            >
                                <Avatar label={`Profile of ${authorName}`} name={authorName} />
                            </Tap>
                        )}
                    </View>
                )}
                <Bubble
                    {...{ message, isMine, isSending, hasFailed, opensRun, closesRun }}
                    onPress={() => onChoose(message)}
                />
            </Row>
            {hasFailed && (
                <NotSent
                    reason={message.refusal}
                    onResend={() => onResend(message)}
                    onDiscard={() => onDiscard(message)}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    apart: { paddingTop: 12 },
    close: { paddingTop: 3 },
    day: { paddingTop: 4, paddingBottom: 12 },
    byline: { marginLeft: TOUCH + 8, marginBottom: 4 },
    mine: { justifyContent: 'flex-end', paddingLeft: '18%' },
    theirs: { alignItems: 'flex-end', paddingRight: '12%' },
    gutter: { width: TOUCH, marginLeft: -4 },
    avatar: { justifyContent: 'flex-end', paddingLeft: 4 },
});

export default memo(MessageRow);
