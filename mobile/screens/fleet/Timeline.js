import { useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { useIsNarrow } from '../../src/hooks/useIsNarrow';
import { GAP, GUTTER, radius, themedStyles, tint, TOUCH, useColours } from '../../src/theme';
import { dayTimeline } from '../../src/utils/dayTimeline';
import { bookingStanding } from '../../src/utils/fleetWords';

const SEAM = 2;
const RULE_HEIGHT = 30;

const Block = ({ entry, now, onPress, style }) => {
    const styles = useStyles();
    const colours = useColours();
    const { time, memberId } = useClubScope();
    const isNarrow = useIsNarrow();
    const { label, icon, tone } = bookingStanding(entry, now);
    const who = entry.memberId === memberId ? 'You' : (entry.memberName ?? entry.title);
    const span = time.span(entry.start, entry.end);
    const isLit = entry.memberId === memberId && tone === 'blue';
    const ink = (usual) => (isLit ? 'onColour' : usual);

    return (
        <Card
            flush
            edge={isLit ? 'violet' : tone}
            label={`${who}, ${span}. ${label}`}
            onPress={onPress}
            style={[styles.block, style]}
        >
            <Row fill gap={4} style={[styles.face, { backgroundColor: isLit ? colours.violet : tint(colours[tone]) }]}>
                <Column fill>
                    <AppText size="label" tone={ink('ink')} lines={1}>
                        {who}
                    </AppText>
                    <AppText size="tiny" tone={ink('second')} lines={1}>
                        {span}
                    </AppText>
                </Column>
                <Icon name={icon} size={13} tone={ink(tone)} />
                {!isNarrow && (
                    <AppText size="tiny" tone={ink(tone)}>
                        {label}
                    </AppText>
                )}
            </Row>
        </Card>
    );
};

/** A boat's day from top to bottom, so that free time reads as gaps. */
const Timeline = ({ day, entries, now, onOpen }) => {
    const styles = useStyles();
    const { time } = useClubScope();
    const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
    const { hours, blocks, height, nowTop } = dayTimeline(time, day, entries, now);
    const hourHeight = (TOUCH + SEAM) * scale;
    const margin = { width: 42 * scale };
    const ruleAt = (top) => [styles.rule, { top: top * hourHeight - RULE_HEIGHT / 2 }];
    const isUnderNow = (top) => nowTop !== null && Math.abs(top - nowTop) < 0.35;

    return (
        <View style={[styles.timeline, { height: height * hourHeight }]}>
            {hours.map((hour, top) => (
                <Row key={hour} aria-hidden gap={4} style={ruleAt(top)}>
                    <AppText size="tiny" tone="faint" centred style={margin}>
                        {isUnderNow(top) ? '' : `${String(hour).padStart(2, '0')}:00`}
                    </AppText>
                    <View style={styles.line} />
                </Row>
            ))}
            {nowTop !== null && (
                <Row aria-hidden gap={0} style={ruleAt(nowTop)}>
                    <AppText size="tiny" tone="onColour" centred style={[margin, styles.now]}>
                        {time.clock(now)}
                    </AppText>
                    <View style={[styles.line, styles.nowLine]} />
                </Row>
            )}
            {blocks.map((block) => (
                <Block
                    key={block.entry.id}
                    entry={block.entry}
                    now={now}
                    onPress={() => onOpen(block.entry)}
                    style={{
                        left: margin.width + 8,
                        top: block.top * hourHeight + SEAM / 2,
                        height: block.height * hourHeight - SEAM,
                    }}
                />
            ))}
            {blocks.length === 0 && (
                <AppText size="label" tone="second" style={styles.free}>
                    No bookings or crews
                </AppText>
            )}
        </View>
    );
};

const useStyles = themedStyles((colours) => ({
    timeline: { justifyContent: 'center', marginVertical: GUTTER + 2, marginLeft: 8, marginRight: GAP },
    rule: { position: 'absolute', left: 0, right: 0, height: RULE_HEIGHT },
    line: { flex: 1, height: 1, backgroundColor: colours.line },
    now: { paddingVertical: 2, borderRadius: radius.field / 2, overflow: 'hidden', backgroundColor: colours.red },
    nowLine: { height: 2, backgroundColor: colours.red },
    block: { position: 'absolute', right: 0, borderWidth: 0, borderRadius: 8 },
    face: { paddingLeft: GAP, paddingRight: 10 },
    free: { alignSelf: 'center', marginLeft: TOUCH, paddingHorizontal: 8, backgroundColor: colours.card },
}));

export default Timeline;
