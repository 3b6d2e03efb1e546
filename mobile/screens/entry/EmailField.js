import Field from '../../components/Field';

const EmailField = (props) => (
    <Field
        label="E-mail"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
    />
);

export default EmailField;
