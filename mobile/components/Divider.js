import { View } from 'react-native';
import { GUTTER, themedStyles } from '../src/theme';

const Divider = ({ upright, inset }) => {
    const styles = useStyles();
    return <View style={[upright ? styles.upright : styles.level, inset && styles.inset]} />;
};

const useStyles = themedStyles((colours) => ({
    level: { height: 1, backgroundColor: colours.line },
    upright: { width: 1, alignSelf: 'stretch', backgroundColor: colours.line },
    inset: { marginLeft: GUTTER },
}));

export default Divider;
