import { StyleSheet, View } from 'react-native';

/** Children side by side. `spread` pushes them to the ends, and `top` lines up their tops. */
const Row = ({ gap = 8, rowGap = gap, spread, top, wrap, fill, style, ...props }) => (
    <View
        style={[
            styles.row,
            { columnGap: gap, rowGap },
            spread && styles.spread,
            top && styles.top,
            wrap && styles.wrap,
            fill && styles.fill,
            style,
        ]}
        {...props}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
    top: { alignItems: 'flex-start' },
    wrap: { flexWrap: 'wrap' },
    fill: { flex: 1 },
});

export default Row;
