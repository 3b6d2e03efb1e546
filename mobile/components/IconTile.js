import { StyleSheet, View } from 'react-native';
import { radius, tint, useColours } from '../src/theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'violet', size = 36 }) => (
    <View
        style={[
            styles.tile,
            { width: size, height: size, backgroundColor: tint(useColours()[tone]) },
            size > 48 && styles.round,
        ]}
    >
        <Icon name={icon} tone={tone} size={size / 2} />
    </View>
);

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
    round: { borderRadius: radius.round },
});

export default IconTile;
