import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { roundClock } from '../../../rules/ergTyping';
import { withThousands } from '../../../rules/money';
import { useClubScope } from '../../src/context/MembershipContext';
import { tint, typeScale, useColours } from '../../src/theme';
import { scoreInWords } from '../../src/utils/ergWords';
import { ticksAround } from '../../src/utils/trendScale';

const HEIGHT = 128;
const PLOT = { top: 10, bottom: 102, left: 46, inset: 10 };

/** A workout's latest scores, one step apart, oldest first. It needs two or more. */
const TrendChart = ({ trend }) => {
    const colours = useColours();
    const { time } = useClubScope();
    const [width, setWidth] = useState(0);

    const values = trend.map(({ score }) => Math.abs(score));
    const ticks = ticksAround(values);
    const last = trend.length - 1;
    const xOf = (index) => PLOT.left + PLOT.inset + (index / last) * (width - PLOT.left - 2 * PLOT.inset);
    const yOf = (value) =>
        PLOT.bottom - ((value - ticks[0]) / (ticks[ticks.length - 1] - ticks[0])) * (PLOT.bottom - PLOT.top);
    const line = `M${values.map((value, index) => `${xOf(index)} ${yOf(value)}`).join('L')}`;
    const lettering = { fill: colours.faint, fontSize: typeScale.tiny.fontSize, fontWeight: '500' };
    const bestAt = trend.reduce((best, { score }, index) => (score < trend[best].score ? index : best), 0);
    const dayOf = (index) => time.at(trend[index].date).format('D MMM');

    return (
        <View
            accessible
            role="img"
            aria-label={`Chart, oldest first: ${trend.map(({ score }) => scoreInWords(score)).join(', ')}`}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.chart}
        >
            {width > 0 && (
                <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill} aria-hidden>
                    {ticks.map((tick) => (
                        <G key={tick}>
                            <Line x1={PLOT.left} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={colours.line} />
                            <Text y={yOf(tick) + 4} {...lettering}>
                                {trend[0].score > 0 ? roundClock(tick) : withThousands(tick)}
                            </Text>
                        </G>
                    ))}
                    <Path d={`${line}V${PLOT.bottom + 6}H${xOf(0)}Z`} fill={tint(colours.violet)} />
                    <Path d={line} fill="none" stroke={colours.violet} strokeWidth={2.5} strokeLinejoin="round" />
                    <Circle cx={xOf(bestAt)} cy={yOf(values[bestAt])} r={10} fill={tint(colours.violet, 0.25)} />
                    {values.map((value, index) => (
                        <Circle
                            key={index}
                            cx={xOf(index)}
                            cy={yOf(value)}
                            r={index === bestAt ? 4.5 : 3.5}
                            fill={index === bestAt ? colours.violet : colours.card}
                            stroke={colours.violet}
                            strokeWidth={2}
                        />
                    ))}
                    <Text x={PLOT.left} y={HEIGHT - 3} {...lettering}>
                        {dayOf(0)}
                    </Text>
                    <Text x={width} y={HEIGHT - 3} textAnchor="end" {...lettering}>
                        {dayOf(last)}
                    </Text>
                </Svg>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    chart: { height: HEIGHT },
});

export default TrendChart;
