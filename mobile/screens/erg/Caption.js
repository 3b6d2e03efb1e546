import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';

/** Small capitals that leave the m of metres as it is. */
const Caption = ({ children, ...props }) => (
    <AppText size="caps" style={styles.asWritten} {...props}>
        {children.toUpperCase().replace(/(\d) M\b/g, '$1 m')}
    </AppText>
);

const styles = StyleSheet.create({
    asWritten: { textTransform: 'none' },
});

export default Caption;
