import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { useIsNarrow } from '../../src/hooks/useIsNarrow';
import { radius, themedStyles, tint } from '../../src/theme';

export const TAG_HEIGHT = 46;
export const TAG_WIDTH = 114;

const lookOf = ({ person, isLit, isMe }) => {
    if (isLit) return { surface: 'lit', tone: 'blue', icon: 'checkmark-circle' };
    if (!person) return { surface: 'empty', tone: 'amber', icon: 'add' };
    return isMe ? { surface: 'mine', tone: 'violet' } : { tone: 'ink' };
};

/** A person, or with none an empty place. It `isLit` while chosen or under a drag. */
const NameTag = ({ person, label, title, note, isLit, isFaded, style }) => {
    const styles = useStyles();
    const isNarrow = useIsNarrow();
    const isMe = person?.id === useClubScope().memberId;
    const { surface, tone, icon } = lookOf({ person, isLit, isMe });
    const hasRoom = !note || !isNarrow;

    return (
        <Row
            role="img"
            aria-label={label ?? person.name}
            gap={6}
            style={[styles.tag, styles[surface], isFaded && styles.faded, style]}
        >
            {hasRoom &&
                !isFaded &&
                (icon ? (
                    <Icon name={icon} size={22} tone={tone} />
                ) : (
                    <Avatar name={person.name} isMe={isMe} size={28} />
                ))}
            <Column fill style={isFaded && styles.away}>
                <AppText size="label" tone={tone} lines={1} maxFontSizeMultiplier={1.3}>
                    {title ?? (isMe ? 'You' : (person?.shortName ?? 'Empty'))}
                </AppText>
                {Boolean(note) && (
                    <AppText size="tiny" tone="second" lines={1} maxFontSizeMultiplier={1.3}>
                        {note}
                    </AppText>
                )}
            </Column>
        </Row>
    );
};

const useStyles = themedStyles((colours) => ({
    tag: {
        height: TAG_HEIGHT,
        paddingHorizontal: 7,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: tint(colours.outline, 0.5),
        backgroundColor: colours.card,
        userSelect: 'none',
    },
    empty: { borderStyle: 'dashed', borderColor: colours.amber },
    mine: { borderColor: colours.violet },
    lit: { borderWidth: 2, paddingHorizontal: 6, borderColor: colours.blue, backgroundColor: tint(colours.blue) },
    faded: { borderStyle: 'dashed', borderColor: colours.outline },
    away: { opacity: 0 },
}));

export default NameTag;
