import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet';

/** Asks before a screen is left with changes in its useSchemaForm `form`. Leaving as it submits is let through. */
const DiscardGuard = ({ form }) => {
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => setLeaving(data.action));

    return (
        leaving && (
            <ConfirmSheet
                title="Discard your changes?"
                text="What you entered here has not been saved."
                confirm="Discard"
                keep="Keep editing"
                onConfirm={() => navigation.dispatch(leaving)}
                onClose={() => setLeaving(null)}
            />
        )
    );
};

export default DiscardGuard;
