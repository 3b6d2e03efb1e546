import { useState } from 'react';
import { ACTIONS, roleHolds, ROLES } from '../../../rules/permissions';
import Chips from '../../components/Chips';
import Heading from '../../components/Heading';
import InlineNotice from '../../components/InlineNotice';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import SavedSwitchRow from '../../components/SavedSwitchRow';
import Screen from '../../components/Screen';
import { useChangePermission, usePermissions } from '../../src/hooks/club';
import { ACTION_WORDS } from '../../src/utils/actionWords';
import { ROLE_NAMES } from '../../src/utils/roleWords';
import RoleHolders from './RoleHolders';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));

const Switches = ({ role, permissions }) => {
    const change = useChangePermission();
    return (
        <RowGroup>
            {ACTIONS.map((action) => {
                const isEveryones = role !== 'member' && roleHolds('member', action, permissions);
                return (
                    <SavedSwitchRow
                        key={action}
                        {...ACTION_WORDS[action]}
                        {...(isEveryones && { disabled: true, detail: 'Every member can' })}
                        value={isEveryones || roleHolds(role, action, permissions)}
                        onSave={(allowed) => change.mutateAsync({ role, action, allowed })}
                    />
                );
            })}
        </RowGroup>
    );
};

const PermissionsScreen = () => {
    const permissions = usePermissions();
    const [role, setRole] = useState('coach');

    return (
        <Screen title="Roles" refreshedAt={permissions.dataUpdatedAt}>
            <Chips wrap label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
            {role === 'member' ? (
                <InlineNotice text="Everyone has this role. Whatever you turn on here, the whole club can do." />
            ) : (
                <RoleHolders key={role} role={role} />
            )}
            <Heading title="What they can do" />
            {role === 'owner' ? (
                <InlineNotice
                    icon="key"
                    title="Everything"
                    text="And only an owner changes roles, permissions and club settings."
                />
            ) : (
                <Loaded query={permissions} skeleton={[480]}>
                    {(data) => <Switches key={role} role={role} permissions={data} />}
                </Loaded>
            )}
        </Screen>
    );
};

export default PermissionsScreen;
