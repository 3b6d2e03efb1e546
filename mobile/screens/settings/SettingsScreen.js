import Avatar from '../../components/Avatar';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Segment from '../../components/Segment';
import { useMembership } from '../../src/context/MembershipContext';
import { useMe } from '../../src/hooks/account';
import { usePreference } from '../../src/hooks/usePreference';
import MyClubs from '../entry/MyClubs';
import LogbookRow from '../erg/LogbookRow';
import AppLockRow from './AppLockRow';
import SignOutButton from './SignOutButton';

const APPEARANCES = [
    { value: 'phone', label: 'Automatic' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

const SettingsScreen = ({ navigation }) => {
    const me = useMe();
    const membership = useMembership();
    const isInClub = membership !== null;
    const [appearance, setAppearance] = usePreference('appearance', 'phone');

    return (
        <Screen title="Settings" actions={null}>
            <Loaded query={me} skeleton={[74, 118]}>
                {({ name, email, memberships }) => (
                    <>
                        <RowGroup>
                            <ListRow
                                leading={<Avatar isMe name={membership?.name ?? name} size={52} />}
                                accessibilityHint="Opens your account"
                                title={membership?.name ?? name}
                                detail={email ?? 'Apple account'}
                                detailLines={1}
                                onPress={() => navigation.navigate('Account')}
                            />
                        </RowGroup>
                        {memberships.length > 0 && <Heading title="Your clubs" />}
                        {memberships.length > 0 && <MyClubs memberships={memberships} />}
                    </>
                )}
            </Loaded>
            <Heading title="Preferences" />
            <RowGroup>
                <AppLockRow />
                {isInClub && (
                    <ListRow
                        icon="notifications-outline"
                        title="Notifications"
                        onPress={() => navigation.navigate('NoticeSettings')}
                    />
                )}
                {isInClub && (
                    <ListRow
                        icon="ban-outline"
                        title="Blocked members"
                        onPress={() => navigation.navigate('BlockedMembers')}
                    />
                )}
            </RowGroup>
            <Heading title="Appearance" />
            <Segment label="Appearance" options={APPEARANCES} value={appearance} onChange={setAppearance} />
            {isInClub && <LogbookRow />}
            <SignOutButton />
        </Screen>
    );
};

export default SettingsScreen;
