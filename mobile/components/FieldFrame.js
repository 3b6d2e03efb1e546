import { useAnnouncement } from '../src/hooks/useAnnouncement';
import { radius, themedStyles } from '../src/theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

/** The label, outline, hint and error that every kind of field shares. */
const FieldFrame = ({ label, icon, hint, error, isFocused, fill, style, children }) => {
    const styles = useStyles();
    useAnnouncement(error);
    return (
        <Column gap={4} fill={fill} style={style}>
            {Boolean(label) && (
                <AppText size="label" tone="second" style={styles.aside}>
                    {label}
                </AppText>
            )}
            <Row style={[styles.outline, isFocused && styles.focused, Boolean(error) && styles.wrong]}>
                {icon && <Icon name={icon} size={18} tone="second" />}
                {children}
            </Row>
            {Boolean(error || hint) && (
                <AppText size="small" tone={error ? 'red' : 'faint'} style={styles.aside}>
                    {error || hint}
                </AppText>
            )}
        </Column>
    );
};

const useStyles = themedStyles((colours) => ({
    aside: { paddingHorizontal: 2 },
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
