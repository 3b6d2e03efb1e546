import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** A title between arrows that turn by one `unit`, such as a day or a month. */
const Pager = ({ title, unit, onTurn }) => (
    <Row spread>
        <IconButton icon="chevron-back" label={`Previous ${unit}`} tone="blue" size={20} onPress={() => onTurn(-1)} />
        <AppText size="subheading" role="heading" aria-live="polite" centred>
            {title}
        </AppText>
        <IconButton icon="chevron-forward" label={`Next ${unit}`} tone="blue" size={20} onPress={() => onTurn(1)} />
    </Row>
);

export default Pager;
