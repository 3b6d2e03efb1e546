import { useRef } from 'react';
import { registration } from '../../../rules/accounts';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { createAccount } from '../../src/hooks/account';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import EmailField from './EmailField';
import FormIntro from './FormIntro';
import NewPasswordField from './NewPasswordField';

const CreateAccountScreen = ({ route }) => {
    const email = useRef(null);
    const password = useRef(null);
    const form = useSchemaForm({
        schema: registration,
        initialValues: { name: '', email: route.params.email, password: '' },
        onSubmit: createAccount,
    });

    return (
        <Screen isForm title="New account" footer={<SubmitButton form={form} title="Create account" />}>
            <FormIntro title="Welcome aboard" text="One account serves all of your clubs." />
            <Field
                label="Full name"
                icon="person-outline"
                hint="As your coach would write it on a crew list."
                autoComplete="name"
                autoCapitalize="words"
                enterKeyHint="next"
                onSubmitEditing={() => email.current.focus()}
                {...bindField(form, 'name')}
            />
            <EmailField
                ref={email}
                hint="For word of a cancelled outing, or a lost password."
                enterKeyHint="next"
                onSubmitEditing={() => password.current.focus()}
                {...bindField(form, 'email')}
            />
            <NewPasswordField
                ref={password}
                label="Password"
                onSubmitEditing={form.submitForm}
                {...bindField(form, 'password')}
            />
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default CreateAccountScreen;
