import { useState } from 'react';
import { leaderOf } from '../../../rules/sessions';
import ChoiceRow from '../../components/ChoiceRow';
import MemberList from '../../components/MemberList';
import PressField from '../../components/PressField';
import Sheet from '../../components/Sheet';
import { bindField } from '../../src/hooks/useSchemaForm';

const CoachField = ({ form, style }) => {
    const [isOpen, setOpen] = useState(false);
    const { value, error } = bindField(form, 'coachId');
    const label = leaderOf(form.values);

    const choose = ({ id, name }) => {
        form.setValues({ ...form.values, coachId: id, coachName: name });
        setOpen(false);
    };

    return (
        <>
            <PressField
                {...{ label, error, style }}
                words={form.values.coachName}
                endIcon="chevron-down"
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={label}
                    subtitle="They hear of absences and emptied seats."
                    scrolls={false}
                    onClose={() => setOpen(false)}
                >
                    <MemberList
                        renderMember={(member, row) => (
                            <ChoiceRow {...row} isChosen={member.id === value} onPress={() => choose(member)} />
                        )}
                    />
                </Sheet>
            )}
        </>
    );
};

export default CoachField;
