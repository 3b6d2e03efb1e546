import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Lane from '../../components/Lane';
import Shell from '../../components/Shell';

const NoSessions = ({ hasDeclined, squad }) => {
    const navigation = useNavigation();
    const nothingPlanned = `When a coach puts one in the calendar${squad ? ` for ${squad}` : ''}, you can sign up here.`;
    return (
        <EmptyState
            picture={
                <Lane>
                    <Shell dashed style={styles.faded} />
                </Lane>
            }
            title="No upcoming sessions"
            text={
                hasDeclined
                    ? "You've said no to everything that is planned. Open a session to change your answer."
                    : nothingPlanned
            }
        >
            <Button
                kind="plain"
                icon="calendar-outline"
                title="Open the calendar"
                onPress={() => navigation.navigate('CalendarTab')}
            />
        </EmptyState>
    );
};

const styles = StyleSheet.create({
    faded: { opacity: 0.45 },
});

export default NoSessions;
