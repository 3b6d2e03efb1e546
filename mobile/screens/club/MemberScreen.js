import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { useMember } from '../../src/hooks/club';
import { GAP } from '../../src/theme';
import { ROLE_NAMES } from '../../src/utils/roleWords';
import MemberChatActions from '../chat/MemberChatActions';
import ApplicantDecision from './ApplicantDecision';
import MemberDetails from './MemberDetails';
import RemoveMemberButton from './RemoveMemberButton';

const Standing = ({ member: { status, roles, isJunior } }) => {
    const shown = status === 'active' ? roles.filter((role) => role !== 'member' || roles.length === 1) : [];
    return (
        <Row wrap gap={6} style={styles.pills}>
            {shown.map((role) => (
                <Pill key={role} tone={role === 'member' ? 'second' : 'violet'} label={ROLE_NAMES[role]} />
            ))}
            {status === 'pending' && <Pill tone="amber" icon="time" label="Waiting for approval" />}
            {status === 'removed' && <Pill icon="exit-outline" label="Not in the club" />}
            {isJunior && <Pill tone="blue" icon="shield-checkmark" label="Junior" />}
        </Row>
    );
};

const Profile = ({ member }) => {
    const { memberId, time } = useClubScope();
    const isMe = member.id === memberId;
    const isClubmate = member.status === 'active' && !isMe;
    const mayRemove = useMay(member.roles.includes('owner') ? 'owner' : 'members.manage');

    return (
        <>
            <Column centred gap={8} style={styles.head}>
                <Avatar name={member.name} isMe={isMe} size={72} />
                <AppText size="heading" role="heading" centred>
                    {member.name}
                </AppText>
                <Standing member={member} />
            </Column>
            {member.status === 'pending' && (
                <Card flush edge="amber">
                    <ApplicantDecision applicant={member}>
                        <ListRow bare title="Asked to join" detail={time.recently(member.joinedAt)} />
                    </ApplicantDecision>
                </Card>
            )}
            {isClubmate && <MemberChatActions member={member} />}
            {Boolean(member.birthDate) && member.status !== 'removed' && <MemberDetails member={member} />}
            {isClubmate && mayRemove && <RemoveMemberButton member={member} />}
        </>
    );
};

const MemberScreen = ({ route }) => {
    const query = useMember(route.params.memberId);
    return (
        <Screen title="Profile" refreshedAt={query.dataUpdatedAt}>
            <Loaded query={query} skeleton={[164, 48, 176]}>
                {(member) => <Profile member={member} />}
            </Loaded>
        </Screen>
    );
};

const styles = StyleSheet.create({
    head: { paddingVertical: GAP },
    pills: { justifyContent: 'center' },
});

export default MemberScreen;
