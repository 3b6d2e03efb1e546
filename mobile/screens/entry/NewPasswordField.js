import Field from '../../components/Field';

const NewPasswordField = (props) => (
    <Field
        secret
        label="New password"
        icon="lock-closed-outline"
        hint="At least 10 characters. A few words will do."
        autoComplete="new-password"
        enterKeyHint="go"
        {...props}
    />
);

export default NewPasswordField;
