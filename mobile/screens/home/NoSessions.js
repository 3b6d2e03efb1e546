import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import Lane from '../../components/Lane';
import Shell from '../../components/Shell';
import { useMay } from '../../src/context/MembershipContext';
import { useClub } from '../../src/hooks/club';
import { shareJoiningLink } from '../../src/services/share';
import { radius, themedStyles } from '../../src/theme';
import SetupPrompt from '../club/SetupPrompt';

const EmptyBoat = () => {
    const styles = useStyles();
    return (
        <Lane>
            <Shell dashed style={styles.faded} />
            <View style={styles.amidships}>
                <View style={styles.badge}>
                    <IconTile icon="calendar-outline" size={64} />
                </View>
            </View>
        </Lane>
    );
};

const NoSessions = ({ hasDeclined, squad }) => {
    const navigation = useNavigation();
    const club = useClub().data;
    const isOwner = useMay('owner');
    const shouldPlan = useMay('sessions.manage') && !hasDeclined;

    const forSquad = squad ? ` for ${squad}` : '';
    const nothingPlanned = shouldPlan
        ? `Put an outing in the calendar${forSquad}, then invite your rowers to sign up.`
        : `When a coach puts one in the calendar${forSquad}, you can sign up here.`;

    return (
        <>
            <EmptyState
                picture={<EmptyBoat />}
                title="No upcoming sessions"
                text={
                    hasDeclined
                        ? "You've said no to everything that is planned. Open a session to change your answer."
                        : nothingPlanned
                }
            >
                {shouldPlan ? (
                    <Column gap={8}>
                        <Button
                            icon="add"
                            title="Create a session"
                            onPress={() => navigation.navigate('SessionEditor', {})}
                        />
                        {club && (
                            <Button
                                kind="plain"
                                icon="share-outline"
                                title="Share joining link"
                                onPress={() => shareJoiningLink(club)}
                            />
                        )}
                    </Column>
                ) : (
                    <Button
                        kind="plain"
                        icon="calendar-outline"
                        title="Open the calendar"
                        onPress={() => navigation.navigate('CalendarTab')}
                    />
                )}
            </EmptyState>
            {isOwner && <SetupPrompt />}
        </>
    );
};

const useStyles = themedStyles((colours) => ({
    faded: { opacity: 0.45 },
    amidships: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    badge: { padding: 4, borderRadius: radius.round, backgroundColor: colours.card },
}));

export default NoSessions;
