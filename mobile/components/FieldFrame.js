import { radius, themedStyles } from '../src/theme';
import Icon from './Icon';
import Labelled from './Labelled';
import Row from './Row';

/** The outline that every kind of field shares, with its label, hint and error. */
const FieldFrame = ({ icon, isFocused, children, ...labelled }) => {
    const styles = useStyles();
    return (
        <Labelled {...labelled}>
            <Row style={[styles.outline, isFocused && styles.focused, Boolean(labelled.error) && styles.wrong]}>
                {icon && <Icon name={icon} size={18} tone="second" />}
                {children}
            </Row>
        </Labelled>
    );
};

const useStyles = themedStyles((colours) => ({
    outline: {
        minHeight: 48,
        paddingHorizontal: 12,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colours.outline,
        backgroundColor: colours.card,
    },
    focused: { borderColor: colours.blue, boxShadow: `0 0 0 1px ${colours.blue}` },
    wrong: { borderColor: colours.red, boxShadow: `0 0 0 1px ${colours.red}` },
}));

export default FieldFrame;
