import { getIn, setIn, useFormik } from 'formik';
import { messagesByField } from '../../../rules/fields';

const nested = (messages) => Object.entries(messages).reduce((errors, [path, text]) => setIn(errors, path, text), {});

/**
 * A Formik form checked by a zod schema. `onSubmit` gets the parsed values. When it throws, what was typed stays:
 * the server's messages go beside their fields, and anything else into `status` for <Fault>.
 */
export const useSchemaForm = ({ schema, onSubmit, ...options }) =>
    useFormik({
        ...options,
        validate: (values) => {
            const { error } = schema.safeParse(values);
            return error ? nested(messagesByField(error)) : {};
        },
        onSubmit: async (values, form) => {
            form.setStatus(undefined);
            try {
                await onSubmit(schema.parse(values), form);
            } catch (error) {
                const fields = error.body?.fields ?? {};
                if (Object.keys(fields).some((path) => getIn(values, path) !== undefined)) {
                    form.setErrors(nested(fields));
                } else form.setStatus(error);
            }
        },
    });

/** The `value`, `onChange` and `error` that tie a control to one field of a form. */
export const bindField = (form, name) => ({
    value: getIn(form.values, name),
    onChange: (value) => form.setFieldValue(name, value),
    error: form.submitCount > 0 ? getIn(form.errors, name) : undefined,
});
