import { StyleSheet } from 'react-native';
import Button from './Button';
import Row from './Row';
import Segment from './Segment';

/** The choice of view at the top of a tab, and a New button when there is something for `adding`. */
const ViewBar = ({ adding, ...choice }) => (
    <Row style={styles.bar}>
        <Segment fill label="View" {...choice} />
        {adding && <Button icon="add" title="New" style={styles.add} {...adding} />}
    </Row>
);

const styles = StyleSheet.create({
    bar: { alignItems: 'stretch' },
    add: { minHeight: 46, paddingRight: 16 },
});

export default ViewBar;
