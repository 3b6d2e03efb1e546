import { naming, UNNAMED } from '../../../rules/accounts';
import { clubTime, DEFAULT_TIME_ZONE } from '../../../rules/clubTime';
import { joining } from '../../../rules/clubs';
import DateField from '../../components/DateField';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { useMe } from '../../src/hooks/account';
import { useJoinClub } from '../../src/hooks/memberships';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';

/** A screen that asks to join a club. Its children lead in to the fields. */
const JoinForm = ({ code = '', onJoined, children, ...topBar }) => {
    const { data: me } = useMe();
    const join = useJoinClub();
    const needsName = me?.name === UNNAMED;
    const form = useSchemaForm({
        schema: needsName ? joining.extend(naming.shape) : joining,
        initialValues: { code, name: '', birthDate: me?.memberships[0]?.birthDate ?? '' },
        onSubmit: async (details) => {
            const { status } = await join(details);
            showToast(status === 'pending' ? 'Request sent.' : "You're in the club.");
            onJoined?.();
        },
    });

    return (
        <Screen isForm footer={<SubmitButton form={form} title="Ask to join" />} {...topBar}>
            {children}
            <Field
                label="Joining code or link"
                icon="link-outline"
                autoCapitalize="characters"
                autoCorrect={false}
                {...bindField(form, 'code')}
            />
            {needsName && (
                <Field
                    label="Full name"
                    icon="person-outline"
                    autoComplete="name"
                    autoCapitalize="words"
                    {...bindField(form, 'name')}
                />
            )}
            <DateField
                label="Date of birth"
                hint="It tells the club who is under 18. Only those who manage its members see it."
                opensAt="2000-01-01"
                latest={clubTime(DEFAULT_TIME_ZONE).day()}
                {...bindField(form, 'birthDate')}
            />
        </Screen>
    );
};

export default JoinForm;
