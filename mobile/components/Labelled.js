import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../src/hooks/useAnnouncement';
import AppText from './AppText';
import Column from './Column';

/** A field's label and error around a control that has no outline, and that names itself to a screen reader. */
const Labelled = ({ label, error, children }) => {
    useAnnouncement(error);
    return (
        <Column gap={4}>
            <AppText aria-hidden size="label" tone="second" style={styles.aside}>
                {label}
            </AppText>
            {children}
            {Boolean(error) && (
                <AppText size="small" tone="red" style={styles.aside}>
                    {error}
                </AppText>
            )}
        </Column>
    );
};

const styles = StyleSheet.create({
    aside: { paddingHorizontal: 2 },
});

export default Labelled;
