import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useReducedMotion } from '../../src/hooks/useReducedMotion';
import { GUTTER, useColours } from '../../src/theme';

const HEIGHT = 22;
const FLAGS = 15;
const STRENGTHS = [1, 0.35, 0.65];

/** A string of flags that drops across the top of a hero. */
const Bunting = () => {
    const { onColour } = useColours();
    const isStill = useReducedMotion();
    const [drop] = useState(() => new Animated.Value(isStill ? 0 : -HEIGHT));
    useEffect(() => Animated.spring(drop, { toValue: 0, bounciness: 14, useNativeDriver: true }).start(), [drop]);

    return (
        <Animated.View aria-hidden style={[styles.string, { transform: [{ translateY: drop }] }]}>
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${FLAGS} 1`} preserveAspectRatio="none">
                {Array.from({ length: FLAGS }, (_, index) => (
                    <Path
                        key={index}
                        d={`M${index} 0h1l-.5 1Z`}
                        fill={onColour}
                        fillOpacity={STRENGTHS[index % STRENGTHS.length]}
                    />
                ))}
            </Svg>
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    string: { marginTop: -GUTTER, marginHorizontal: -GUTTER },
});

export default Bunting;
