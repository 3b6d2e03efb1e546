import Avatar from '../../components/Avatar';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Segment from '../../components/Segment';
import { useMe } from '../../src/hooks/account';
import { usePreference } from '../../src/hooks/usePreference';
import SignOutButton from './SignOutButton';

const APPEARANCES = [
    { value: 'phone', label: 'Automatic' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

const SettingsScreen = () => {
    const { data: me } = useMe();
    const [appearance, setAppearance] = usePreference('appearance', 'phone');
    return (
        <Screen title="Settings" actions={null}>
            <RowGroup>
                <ListRow leading={<Avatar isMe name={me.name} size={52} />} title={me.name} detail={me.email} />
            </RowGroup>
            <Heading title="Appearance" />
            <Segment label="Appearance" options={APPEARANCES} value={appearance} onChange={setAppearance} />
            <SignOutButton />
        </Screen>
    );
};

export default SettingsScreen;
