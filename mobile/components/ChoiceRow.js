import Icon from './Icon';
import ListRow from './ListRow';
import Tap from './Tap';

const MARKS = {
    radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
    checkbox: { on: 'checkbox', off: 'square-outline' },
};

/** A list row that is chosen or not: one of a set, or with the role 'checkbox' one of several. */
const ChoiceRow = ({ role = 'radio', isChosen, disabled, onPress, ...row }) => (
    <Tap
        role={role}
        label={row.title}
        accessibilityHint={row.detail}
        aria-checked={isChosen}
        disabled={disabled}
        onPress={onPress}
    >
        <ListRow
            titleTone={disabled ? 'faint' : 'ink'}
            trailing={
                !disabled && (
                    <Icon name={MARKS[role][isChosen ? 'on' : 'off']} size={24} tone={isChosen ? 'blue' : 'outline'} />
                )
            }
            {...row}
        />
    </Tap>
);

export default ChoiceRow;
