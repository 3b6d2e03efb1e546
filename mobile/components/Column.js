import { StyleSheet, View } from 'react-native';

/** Children one above another. `fill` takes the room that is left in a row. */
const Column = ({ gap = 0, fill, centred, style, ...props }) => (
    <View style={[{ gap }, fill && styles.fill, centred && styles.centred, style]} {...props} />
);

const styles = StyleSheet.create({
    fill: { flex: 1 },
    centred: { alignItems: 'center' },
});

export default Column;
