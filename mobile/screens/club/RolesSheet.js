import { ACTIONS, roleHolds, ROLES } from '../../../rules/permissions';
import ChoiceRow from '../../components/ChoiceRow';
import InlineNotice from '../../components/InlineNotice';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { usePermissions } from '../../src/hooks/club';
import { ACTION_WORDS } from '../../src/utils/actionWords';
import { ROLE_NAMES } from '../../src/utils/roleWords';
import { useMemberForm } from './useMemberForm';

const powersOf = (role, permissions) => {
    if (role === 'owner') return 'Everything, including removing other owners';
    const [first = 'Nothing extra at present', ...rest] = ACTIONS.filter((action) =>
        roleHolds(role, action, permissions),
    ).map((action) => ACTION_WORDS[action].title);
    return [first, ...rest.map((title) => title.toLowerCase())].join(', ');
};

const RolesSheet = ({ member, onClose }) => {
    const isMe = useClubScope().memberId === member.id;
    const permissions = usePermissions().data ?? [];
    const form = useMemberForm(member, 'roles', onClose);
    const { roles } = form.values;

    const footer = (
        <>
            {isMe && !roles.includes('owner') && !form.status && (
                <InlineNotice isNews tone="amber" text="Only another owner could make you an owner again." />
            )}
            <SubmitButton form={form} title="Save roles" />
        </>
    );

    return (
        <Sheet title="Roles" subtitle={member.name} footer={footer} onClose={onClose}>
            <RowGroup>
                {ROLES.filter((role) => role !== 'member').map((role) => {
                    const isChosen = roles.includes(role);
                    const isBarred = role === 'safeguarding' && member.isJunior;
                    return (
                        <ChoiceRow
                            key={role}
                            role="checkbox"
                            title={ROLE_NAMES[role]}
                            detail={isBarred ? 'A junior cannot be an officer' : powersOf(role, permissions)}
                            isChosen={isChosen}
                            disabled={isBarred && !isChosen}
                            onPress={() =>
                                form.setFieldValue(
                                    'roles',
                                    isChosen ? roles.filter((each) => each !== role) : [...roles, role],
                                )
                            }
                        />
                    );
                })}
            </RowGroup>
        </Sheet>
    );
};

export default RolesSheet;
