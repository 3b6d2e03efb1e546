import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../src/hooks/useAnnouncement';
import AppText from './AppText';
import Column from './Column';

/** A label above a control, which names itself to a screen reader, and its error or hint beneath. */
const Labelled = ({ label, hint, error, children, ...column }) => {
    useAnnouncement(error);
    return (
        <Column gap={4} {...column}>
            {Boolean(label) && (
                <AppText aria-hidden size="label" tone="second" style={styles.aside}>
                    {label}
                </AppText>
            )}
            {children}
            {Boolean(error || hint) && (
                <AppText size="small" tone={error ? 'red' : 'faint'} style={styles.aside}>
                    {error || hint}
                </AppText>
            )}
        </Column>
    );
};

const styles = StyleSheet.create({
    aside: { paddingHorizontal: 2 },
});

export default Labelled;
