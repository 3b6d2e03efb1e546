import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Row from './Row';

/** The small capitals above a card, with a `note` or an `action` (a Button's props) at the right. */
const Heading = ({ title, note, action }) => (
    <Row spread style={styles.heading}>
        <AppText size="caps" tone="faint" role="heading">
            {title}
        </AppText>
        {Boolean(note) && (
            <AppText size="tiny" tone="faint">
                {note}
            </AppText>
        )}
        {action && <Button kind="link" compact style={styles.action} {...action} />}
    </Row>
);

const styles = StyleSheet.create({
    heading: { marginTop: 8, marginBottom: -2, paddingHorizontal: 4 },
    action: { marginVertical: -15 },
});

export default Heading;
