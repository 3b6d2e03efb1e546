import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with a line between each, or of cells side by side when `across`. */
const RowGroup = ({ across, style, children, ...props }) => (
    <Card flush style={[across && styles.across, style]} {...props}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider upright={across} inset={!across} />}
                {row}
            </Fragment>
        ))}
    </Card>
);

const styles = StyleSheet.create({
    across: { flexDirection: 'row' },
});

export default RowGroup;
