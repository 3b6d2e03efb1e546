import { useState } from 'react';
import { actionsOn } from '../../../rules/charges';
import Button from '../../components/Button';
import ChoiceRow from '../../components/ChoiceRow';
import Fault from '../../components/Fault';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useChargeActions } from '../../src/hooks/treasury';
import { actionInWords } from '../../src/utils/chargeWords';
import ChargeRow from '../payments/ChargeRow';

const LOOKS = {
    pay: { icon: 'checkmark-done', tone: 'green' },
    void: { icon: 'close-circle-outline', tone: 'red' },
    refund: { icon: 'wallet-outline', tone: 'blue' },
    undo: { icon: 'arrow-undo-outline', tone: 'amber' },
};
const FOR_GOOD = ['void', 'refund'];

/** What a treasurer can do with one of `name`'s charges. */
const ChargeSheet = ({ charge, name, opensOn = actionsOn(charge)[0], onClose }) => {
    const [chosen, choose] = useState(opensOn);
    const { act, error } = useChargeActions(charge, onClose);

    const footer = (
        <>
            <Fault error={error} />
            <Button
                kind={chosen === 'void' ? 'danger' : 'main'}
                title={actionInWords(chosen, charge).title}
                onPress={() => act(chosen)}
            />
        </>
    );
    return (
        <Sheet title={name} footer={footer} onClose={onClose}>
            <RowGroup>
                <ChargeRow charge={charge} />
            </RowGroup>
            <RowGroup role="radiogroup" aria-label="What to do">
                {actionsOn(charge).map((action) => {
                    const { title, effect } = actionInWords(action, charge);
                    return (
                        <ChoiceRow
                            key={action}
                            {...LOOKS[action]}
                            title={title}
                            detail={FOR_GOOD.includes(action) ? `${effect} This cannot be undone.` : effect}
                            isChosen={action === chosen}
                            onPress={() => choose(action)}
                        />
                    );
                })}
            </RowGroup>
        </Sheet>
    );
};

export default ChargeSheet;
