import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { GAP, GUTTER, tint, useColours } from '../src/theme';

export const Buoys = ({ tone = 'violet' }) => (
    <Svg width="100%" height={4} aria-hidden>
        <Line
            x1={4}
            x2="100%"
            y1={2}
            y2={2}
            stroke={useColours()[tone]}
            strokeOpacity={0.45}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeDasharray="0.1 13"
        />
    </Svg>
);

/** A buoyed lane for a shell, running to the edges of the card or hero that holds it. */
const Lane = ({ tone = 'violet', children }) => {
    const colours = useColours();
    return (
        <View style={[styles.lane, tone === 'violet' && { backgroundColor: tint(colours.violet, 0.04) }]}>
            <Buoys tone={tone} />
            <View style={styles.water}>{children}</View>
            <Buoys tone={tone} />
        </View>
    );
};

const styles = StyleSheet.create({
    lane: { marginHorizontal: -GUTTER },
    water: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: GAP },
});

export default Lane;
