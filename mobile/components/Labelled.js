import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Column from './Column';

/** A field's label over a control that has no outline, and that names itself to a screen reader. */
const Labelled = ({ label, children }) => (
    <Column gap={4}>
        <AppText aria-hidden size="label" tone="second" style={styles.label}>
            {label}
        </AppText>
        {children}
    </Column>
);

const styles = StyleSheet.create({
    label: { paddingHorizontal: 2 },
});

export default Labelled;
