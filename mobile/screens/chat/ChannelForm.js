import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { channelDetails } from '../../../rules/chat';
import { counted } from '../../../rules/words';
import ChoiceRow from '../../components/ChoiceRow';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import Heading from '../../components/Heading';
import MemberList from '../../components/MemberList';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { GAP, GUTTER } from '../../src/theme';

/** `onSave` gets the name and the other members' ids, and then the `details` that the form opened with. */
const ChannelForm = ({ title, action, details, onSave }) => {
    const { memberId } = useClubScope();
    const [initialValues] = useState(details);
    const form = useSchemaForm({
        schema: channelDetails,
        initialValues,
        onSubmit: (values) => onSave(values, initialValues),
    });
    const { value: chosen, onChange: choose } = bindField(form, 'memberIds');
    const toggle = (id) => choose(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

    return (
        <Screen isForm title={title} scrolls={false} footer={<SubmitButton form={form} title={action} />}>
            <Field label="Name" placeholder="Senior women" style={styles.name} {...bindField(form, 'name')} />
            <MemberList
                matches={({ id }) => id !== memberId}
                header={
                    <Heading
                        title={chosen.length > 0 ? `You and ${counted(chosen.length, 'other')}` : 'Only you so far'}
                    />
                }
                renderMember={({ id }, row) => (
                    <ChoiceRow role="checkbox" isChosen={chosen.includes(id)} onPress={() => toggle(id)} {...row} />
                )}
            />
            <DiscardGuard form={form} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    name: { paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 4 },
});

export default ChannelForm;
