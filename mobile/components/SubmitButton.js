import Button from './Button';
import Fault from './Fault';

/** Submits a useSchemaForm form, beneath whatever made the last try fail. */
const SubmitButton = ({ form, ...button }) => (
    <>
        <Fault error={form.status} />
        <Button busy={form.isSubmitting} onPress={form.submitForm} {...button} />
    </>
);

export default SubmitButton;
