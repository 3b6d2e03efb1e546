import { passwordChange } from '../../../rules/accounts';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { changePassword } from '../../src/hooks/account';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import NewPasswordField from '../entry/NewPasswordField';

const ChangePasswordSheet = ({ onClose }) => {
    const form = useSchemaForm({
        schema: passwordChange,
        initialValues: { currentPassword: '', password: '' },
        onSubmit: async (passwords) => {
            await changePassword(passwords);
            showToast('Password changed.');
            onClose();
        },
    });

    return (
        <Sheet
            title="Change password"
            subtitle="Any other phone is signed out."
            hasTyping={form.dirty}
            footer={<SubmitButton form={form} title="Save password" />}
            onClose={onClose}
        >
            <Field
                secret
                label="Current password"
                icon="key-outline"
                autoComplete="current-password"
                {...bindField(form, 'currentPassword')}
            />
            <NewPasswordField onSubmitEditing={form.submitForm} {...bindField(form, 'password')} />
        </Sheet>
    );
};

export default ChangePasswordSheet;
