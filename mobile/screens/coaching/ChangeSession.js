import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { changedFrom } from '../../../rules/changes';
import { sessionAsTyped, sessionForm } from '../../../rules/sessionForm';
import DiscardGuard from '../../components/DiscardGuard';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { useChangeSession } from '../../src/hooks/sessions';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useScope } from '../../src/hooks/useScope';
import { showToast } from '../../src/services/toast';
import SaveChangesSheet from './SaveChangesSheet';
import SessionFields from './SessionFields';

const ChangeSession = ({ session }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const change = useChangeSession();
    const scope = useScope(session);
    const [isAsking, setAsking] = useState(false);
    const [initialValues] = useState(() => sessionAsTyped(time, session));
    const schema = sessionForm(time);
    const changesIn = (fields) => changedFrom(schema.safeParse(initialValues).data ?? {}, fields);

    const form = useSchemaForm({
        schema,
        initialValues,
        onSubmit: async (fields) => {
            await change
                .mutateAsync({ id: session.id, scope: scope.value, ...changesIn(fields) })
                .finally(() => setAsking(false));
            showToast('Changes saved.');
            navigation.goBack();
        },
    });
    const { data: fields } = schema.safeParse(form.values);
    const needsAsking = fields && (session.seriesId || session.signedUpCount > 0);

    const save = (
        <SubmitButton
            form={form}
            title="Save changes"
            disabled={!form.dirty}
            onPress={needsAsking ? () => setAsking(true) : form.submitForm}
        />
    );
    return (
        <Screen isForm title="Edit session" footer={save}>
            <SessionFields form={form} signedUpCount={session.signedUpCount} />
            {isAsking && (
                <SaveChangesSheet
                    {...{ session, scope }}
                    changes={changesIn(fields ?? {})}
                    onSave={form.submitForm}
                    onClose={() => setAsking(false)}
                />
            )}
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default ChangeSession;
