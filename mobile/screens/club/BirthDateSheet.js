import { isJuniorOn } from '../../../rules/permissions';
import { firstName } from '../../../rules/words';
import DateField from '../../components/DateField';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { bindField } from '../../src/hooks/useSchemaForm';
import { useMemberForm } from './useMemberForm';

const BirthDateSheet = ({ member, onClose }) => {
    const today = useClubScope().time.day();
    const form = useMemberForm(member, 'birthDate', onClose);
    const isJunior = isJuniorOn(form.values.birthDate, today);
    const name = firstName(member.name);

    return (
        <Sheet
            title="Correct the date"
            subtitle={member.name}
            footer={<SubmitButton form={form} title="Save" />}
            onClose={onClose}
        >
            <DateField label="Date of birth" latest={today} {...bindField(form, 'birthDate')} />
            <ListRow
                bare
                icon="notifications-outline"
                tone="blue"
                title={`${name} is told of a change`}
                detail="And that it was you who made it"
            />
            {isJunior !== member.isJunior && (
                <ListRow
                    bare
                    icon="shield-checkmark-outline"
                    tone="amber"
                    title={`${name} will ${isJunior ? 'now' : 'no longer'} count as a junior`}
                    detail="Safeguarding officers are told"
                />
            )}
        </Sheet>
    );
};

export default BirthDateSheet;
