import { memberChanges } from '../../../rules/clubs';
import { useChangeMember } from '../../src/hooks/club';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

/** A form that changes one field of a member. */
export const useMemberForm = (member, field, onSaved) => {
    const change = useChangeMember();
    return useSchemaForm({
        schema: memberChanges,
        initialValues: { [field]: member[field] },
        onSubmit: (values) => change.mutateAsync({ id: member.id, ...values }).then(onSaved),
    });
};
