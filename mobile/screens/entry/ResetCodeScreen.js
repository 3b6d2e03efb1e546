import { passwordReset, RESET_CODE } from '../../../rules/accounts';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { askForResetCode, signInWithCode } from '../../src/hooks/account';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import FormIntro from './FormIntro';
import NewPasswordField from './NewPasswordField';

const ResetCodeScreen = ({ route }) => {
    const { email } = route.params;
    const form = useSchemaForm({
        schema: passwordReset,
        initialValues: { email, code: '', password: '' },
        onSubmit: (details) => signInWithCode(details).then(() => showToast('Password changed.')),
    });
    const sendAgain = () =>
        askForResetCode({ email }).then(() => showToast('Sent again.', 'Use the newest code.'), form.setStatus);

    return (
        <Screen isForm title="Password" footer={<SubmitButton form={form} title="Save and sign in" />}>
            <FormIntro
                icon="mail-unread-outline"
                title="Check your e-mail"
                text={`If ${email} has an account, a code is on its way there.`}
            />
            <Field
                label="Code"
                icon="keypad-outline"
                hint={`${RESET_CODE.digits} digits, good for ${RESET_CODE.minutes} minutes.`}
                inputMode="numeric"
                autoComplete="one-time-code"
                {...bindField(form, 'code')}
            />
            <NewPasswordField onSubmitEditing={form.submitForm} {...bindField(form, 'password')} />
            <Button kind="link" title="Send a new code" onPress={sendAgain} />
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default ResetCodeScreen;
