import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useClubScope } from '../src/context/MembershipContext';
import { useAnswerInOutbox } from '../src/hooks/answering';
import { useIsNarrow } from '../src/hooks/useIsNarrow';
import { radius } from '../src/theme';
import { placesInWords, seatInWords, SESSION_LOOKS, standingIn, zoneNote } from '../src/utils/sessionWords';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import Pill from './Pill';
import Row from './Row';

const summaryOf = (session, standing) => {
    if (session.status === 'cancelled') return session.cancelReason;
    if (session.mySeat) return seatInWords(session.mySeat);
    const second = standing.isOpen && session.capacity ? placesInWords(session) : (session.squad ?? session.place);
    return [SESSION_LOOKS[session.type].label, second].filter(Boolean).join(' · ');
};

/** A session and where the member stands with it. `withDay` is for a list that has no day headings. */
const SessionRow = ({ session, withDay }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const { fontScale } = useWindowDimensions();
    const standing = standingIn(session, useAnswerInOutbox(session).pending);
    const isNarrow = useIsNarrow();
    const summary = summaryOf(session, standing);

    return (
        <Card
            edge={standing.tone === 'second' ? 'outline' : standing.tone}
            onPress={() => navigation.push('Session', { sessionId: session.id })}
            style={styles.row}
        >
            <Column style={{ minWidth: (withDay ? 66 : 46) * fontScale }}>
                <AppText size="bold">
                    {time.clock(session.start)}
                    {zoneNote(session.start, time)}
                </AppText>
                <AppText size={withDay ? 'tiny' : 'small'} tone="second" style={styles.under}>
                    {withDay ? time.at(session.start).format('ddd D MMM') : time.clock(session.end)}
                </AppText>
            </Column>
            <Column fill>
                <AppText size="strong" lines={2}>
                    {session.title}
                </AppText>
                <AppText size="small" tone="second" lines={1}>
                    {summary}
                </AppText>
                {isNarrow && (
                    <Row style={styles.pillBelow}>
                        <Pill {...standing} />
                    </Row>
                )}
            </Column>
            {!isNarrow && <Pill {...standing} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingVertical: 10,
        paddingRight: 12,
        borderRadius: radius.button,
    },
    under: { lineHeight: 18 },
    pillBelow: { marginTop: 4 },
});

export default memo(SessionRow);
