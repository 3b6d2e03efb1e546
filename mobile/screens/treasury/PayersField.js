import { useState } from 'react';
import { counted, listed } from '../../../rules/words';
import Button from '../../components/Button';
import ChoiceRow from '../../components/ChoiceRow';
import MemberList from '../../components/MemberList';
import PressField from '../../components/PressField';
import Sheet from '../../components/Sheet';

const MOST_NAMED = 3;

/** Picks several members, each as `{id, name}`. */
const PayersField = ({ value: chosen, error, onChange }) => {
    const [isOpen, setOpen] = useState(false);
    const close = () => setOpen(false);
    const howMany = counted(chosen.length, 'member');

    const renderMember = ({ id, name }, row) => {
        const others = chosen.filter((member) => member.id !== id);
        const isChosen = others.length < chosen.length;
        return (
            <ChoiceRow
                role="checkbox"
                isChosen={isChosen}
                onPress={() => onChange(isChosen ? others : [...others, { id, name }])}
                {...row}
            />
        );
    };

    return (
        <>
            <PressField
                label="Members"
                icon="people-outline"
                endIcon="chevron-down"
                words={chosen.length > MOST_NAMED ? howMany : listed(chosen.map(({ name }) => name))}
                error={error}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title="Who pays?"
                    subtitle={`${howMany} chosen`}
                    scrolls={false}
                    footer={<Button title="Done" onPress={close} />}
                    onClose={close}
                >
                    <MemberList renderMember={renderMember} />
                </Sheet>
            )}
        </>
    );
};

export default PayersField;
