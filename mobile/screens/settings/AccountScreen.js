import { useState } from 'react';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useMembership } from '../../src/context/MembershipContext';
import { useMe } from '../../src/hooks/account';
import ChangePasswordSheet from './ChangePasswordSheet';
import DeleteAccountSheet from './DeleteAccountSheet';
import LeaveClubSheet from './LeaveClubSheet';

const AccountScreen = () => {
    const { data: me } = useMe();
    const membership = useMembership();
    const { name } = membership ?? me;
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);

    return (
        <Screen title="Account" actions={null}>
            <Card>
                <Column centred>
                    <Avatar isMe name={name} size={64} />
                </Column>
                <Column gap={2}>
                    <AppText size="heading" role="heading" centred>
                        {name}
                    </AppText>
                    <AppText tone="second" centred>
                        {me.email ?? 'Apple shared no e-mail address'}
                    </AppText>
                </Column>
            </Card>
            <Heading title="Signing in" />
            <RowGroup>
                {me.hasPassword ? (
                    <ListRow icon="key-outline" title="Change password" onPress={() => setSheet('password')} />
                ) : (
                    <ListRow icon="logo-apple" tone="ink" title="You sign in with Apple" />
                )}
            </RowGroup>
            <Heading title="Leaving" />
            <RowGroup>
                {membership && (
                    <ListRow
                        icon="exit-outline"
                        tone="amber"
                        title={`Leave ${membership.clubName}`}
                        onPress={() => setSheet('leave')}
                    />
                )}
                <ListRow
                    icon="trash-outline"
                    tone="red"
                    title="Delete account"
                    titleTone="red"
                    onPress={() => setSheet('delete')}
                />
            </RowGroup>
            {sheet === 'password' && <ChangePasswordSheet onClose={close} />}
            {sheet === 'leave' && <LeaveClubSheet membership={membership} onClose={close} />}
            {sheet === 'delete' && <DeleteAccountSheet memberships={me.memberships} onClose={close} />}
        </Screen>
    );
};

export default AccountScreen;
