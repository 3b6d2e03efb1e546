import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import QueryList from '../../components/QueryList';
import Sheet from '../../components/Sheet';
import { useClubScope } from '../../src/context/MembershipContext';
import { sessionLabel } from '../../src/utils/sessionWords';

/** Some of a session's people, each with their `place` in a boat or any reason that the viewer may see. */
const PeopleSheet = ({ title, session, query, onClose }) => {
    const navigation = useNavigation();
    const { time, memberId } = useClubScope();
    const openProfile = (person) => {
        onClose();
        navigation.navigate('Member', { memberId: person.memberId });
    };
    return (
        <Sheet title={title} subtitle={sessionLabel(session, time)} scrolls={false} onClose={onClose}>
            <QueryList
                joined
                query={query}
                keyExtractor={(person) => person.memberId}
                refreshControl={undefined}
                empty={
                    <AppText tone="second" centred>
                        Nobody.
                    </AppText>
                }
                renderItem={(person) => (
                    <ListRow
                        leading={<Avatar name={person.name} isMe={person.memberId === memberId} size={36} />}
                        title={person.name}
                        detail={person.place ?? person.reason}
                        onPress={() => openProfile(person)}
                        trailing={person.late && <Pill label="After the start" icon="time-outline" tone="amber" />}
                    />
                )}
            />
        </Sheet>
    );
};

export default PeopleSheet;
