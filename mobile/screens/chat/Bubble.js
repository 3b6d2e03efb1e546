import AppText from '../../components/AppText';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { radius, themedStyles, tint } from '../../src/theme';

const TAIL = 5;

const Bubble = ({ message, isMine, isSending, hasFailed, opensRun, closesRun, onPress }) => {
    const styles = useStyles();
    const { time } = useClubScope();
    const when = isSending ? 'Sending…' : time.clock(message.createdAt);

    return (
        <Tap
            label={`${isMine ? 'You' : message.authorName}: ${message.body}, ${when}`}
            accessibilityHint={isMine ? 'Offers to copy it' : 'Offers to copy or report it'}
            onPress={onPress}
            onLongPress={onPress}
            style={[
                styles.bubble,
                isMine ? styles.mine : styles.theirs,
                !opensRun && (isMine ? styles.followsMine : styles.followsTheirs),
                hasFailed && styles.failed,
            ]}
        >
            <AppText>{message.body}</AppText>
            {(closesRun || isSending) && !hasFailed && (
                <AppText size="tiny" tone="second" style={styles.when}>
                    {when}
                </AppText>
            )}
        </Tap>
    );
};

const useStyles = themedStyles((colours) => ({
    bubble: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 8, borderWidth: 1, borderRadius: radius.bubble },
    mine: { backgroundColor: tint(colours.blue, 0.15), borderColor: 'transparent', borderBottomRightRadius: TAIL },
    theirs: { backgroundColor: colours.card, borderColor: colours.line, borderBottomLeftRadius: TAIL },
    followsMine: { borderTopRightRadius: TAIL },
    followsTheirs: { borderTopLeftRadius: TAIL },
    failed: { borderColor: colours.red },
    when: { alignSelf: 'flex-end', fontWeight: '400' },
}));

export default Bubble;
