import { resetRequest } from '../../../rules/accounts';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { askForResetCode } from '../../src/hooks/account';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import EmailField from './EmailField';
import FormIntro from './FormIntro';

const LostPasswordScreen = ({ navigation, route }) => {
    const form = useSchemaForm({
        schema: resetRequest,
        initialValues: { email: route.params.email },
        onSubmit: async (request) => {
            await askForResetCode(request);
            navigation.navigate('ResetCode', request);
        },
    });

    return (
        <Screen isForm title="Password" footer={<SubmitButton form={form} title="Send me a code" />}>
            <FormIntro icon="key-outline" title="Forgotten it?" text="We'll e-mail you a code to set a new one." />
            <EmailField enterKeyHint="send" onSubmitEditing={form.submitForm} {...bindField(form, 'email')} />
        </Screen>
    );
};

export default LostPasswordScreen;
