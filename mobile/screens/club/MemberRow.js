import { useNavigation } from '@react-navigation/native';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import { useClubScope } from '../../src/context/MembershipContext';
import { rolesInWords } from '../../src/utils/roleWords';

const MemberRow = ({ member: { id, name, roles, isJunior }, title = name }) => {
    const navigation = useNavigation();
    const { memberId } = useClubScope();
    return (
        <ListRow
            leading={<Avatar name={name} isMe={id === memberId} size={36} />}
            title={title}
            detail={rolesInWords(roles)}
            trailing={isJunior && <Pill tone="blue" icon="shield-checkmark" label="Junior" />}
            onPress={() => navigation.navigate('Member', { memberId: id })}
        />
    );
};

export default MemberRow;
