import { useState } from 'react';
import Button from '../../components/Button';
import ChoiceRow from '../../components/ChoiceRow';
import Field from '../../components/Field';
import PressField from '../../components/PressField';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useSquads } from '../../src/hooks/sessions';

const WHOLE_CLUB = 'All squads';

const SquadSheet = ({ value, onChoose, onClose }) => {
    const { squads } = useSquads();
    const [typed, setTyped] = useState('');
    const name = typed.trim();
    return (
        <Sheet
            title="Squad"
            subtitle="Any member can still sign up."
            hasTyping={name !== ''}
            footer={name !== '' && <Button title="Use this squad" onPress={() => onChoose(name)} />}
            onClose={onClose}
        >
            <RowGroup role="radiogroup" aria-label="Squad">
                {[...new Set(['', ...squads, value])].map((squad) => (
                    <ChoiceRow
                        key={squad}
                        title={squad || WHOLE_CLUB}
                        isChosen={squad === value}
                        onPress={() => onChoose(squad)}
                    />
                ))}
            </RowGroup>
            <Field label="New squad" placeholder="Masters" autoCapitalize="words" value={typed} onChange={setTyped} />
        </Sheet>
    );
};

const SquadField = ({ value, onChange, ...field }) => {
    const [isOpen, setOpen] = useState(false);
    const choose = (squad) => {
        onChange(squad);
        setOpen(false);
    };
    return (
        <>
            <PressField
                label="Squad"
                words={value || WHOLE_CLUB}
                endIcon="chevron-down"
                onPress={() => setOpen(true)}
                {...field}
            />
            {isOpen && <SquadSheet value={value} onChoose={choose} onClose={() => setOpen(false)} />}
        </>
    );
};

export default SquadField;
