import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { radius, tint, useColours } from '../../src/theme';

const ClassTile = ({ boatClass, tone = 'violet' }) => (
    <View style={[styles.tile, { backgroundColor: tint(useColours()[tone]) }]}>
        <AppText size="bold" tone={tone} centred allowFontScaling={false}>
            {boatClass}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    tile: { width: 38, height: 38, justifyContent: 'center', borderRadius: radius.field },
});

export default ClassTile;
