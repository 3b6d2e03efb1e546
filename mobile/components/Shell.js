import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { COX, seatName } from '../../rules/crews';
import { tint, useColours } from '../src/theme';
import { SHELL_HEIGHT, SHELL_WIDTH, shellGeometry } from '../src/utils/shellGeometry';

const BLADE = 'M-.9 31L-2.2 48.4Q-2.3 50.2-.6 50L5.6 49Q7 48.8 7 47.3L6.6 39.5Q6.4 37.6 4.8 36.4Q1.6 34 .9 31Z';

const hullOf = (length, beam) =>
    `M0 0C${length * 0.1} ${-beam * 0.8} ${length * 0.24} ${-beam} ${length / 2} ${-beam}S${length * 0.9} ${-beam * 0.8} ${length} 0` +
    `C${length * 0.9} ${beam * 0.8} ${length * 0.76} ${beam} ${length / 2} ${beam}S${length * 0.1} ${beam * 0.8} 0 0Z`;

const markOf = (boatClass, seat) => (boatClass === '1x' ? '1' : seatName(boatClass, seat).replace('Seat ', '')[0]);

const Oar = ({ x, side, ink, opacity, isLit }) => (
    <G transform={`translate(${x} 0) scale(1 ${side})`}>
        <G opacity={isLit ? 1 : opacity}>
            <Path d="M-4.8 5.5L10.2 21L16.2 5.5" fill="none" stroke={ink} strokeLinejoin="round" />
            <G transform="rotate(-26)">
                <Path d="M0 0V35" stroke={ink} strokeWidth={isLit ? 2.4 : 1.7} />
                <Path d={BLADE} fill={ink} />
            </G>
        </G>
        <Circle cx={10.2} cy={21} r={1.9} fill={ink} />
    </G>
);

const Seat = ({ x, mark, isCox, isLit, isEmpty, turn, ink, ground, letters }) => {
    const half = isLit ? 13 : 9.5;
    return (
        <G transform={`translate(${x} 0) rotate(${turn})`}>
            <Rect
                x={-half}
                y={-half}
                width={half * 2}
                height={half * 2}
                rx={isCox ? 6 : half}
                fill={isLit ? ink : ground}
                stroke={ink}
                strokeWidth={1.25}
                strokeDasharray={isEmpty ? '3 2.5' : undefined}
            />
            <Text
                y={isLit ? 5.3 : 4}
                textAnchor="middle"
                fontSize={isLit ? 15 : 11}
                fontWeight="700"
                fill={isLit ? ground : letters}
            >
                {mark}
            </Text>
        </G>
    );
};

/**
 * A boat of any class from above, as wide as its parent, in a `tone` on a `ground`.
 * Given the `seated` places it numbers them all and lights `mySeat`. Otherwise it is a silhouette:
 * `solid`, outlined, or `dashed` for what is not confirmed. `upright` points the bow up the screen.
 */
const Shell = ({
    boatClass = '8+',
    seated,
    mySeat,
    tone = 'violet',
    ground = 'card',
    solid,
    dashed,
    upright,
    style,
}) => {
    const colours = useColours();
    const { length, bow, places } = shellGeometry(boatClass);
    const paint = { ink: colours[tone], ground: colours[ground], letters: colours[ground === 'card' ? 'ink' : tone] };
    const hull = hullOf(length, seated ? 11 : 7.5);
    const [width, height] = upright ? [SHELL_HEIGHT, SHELL_WIDTH] : [SHELL_WIDTH, SHELL_HEIGHT];

    return (
        <View aria-hidden style={[{ aspectRatio: width / height }, style]}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
                <G transform={upright ? `translate(${width / 2} 0) rotate(90)` : `translate(0 ${height / 2})`}>
                    {places.flatMap(({ seat, x, oars }) =>
                        oars.map((side) => (
                            <Oar
                                key={`${seat}/${side}`}
                                x={x}
                                side={side}
                                ink={paint.ink}
                                opacity={solid ? 1 : 0.45}
                                isLit={seat === mySeat}
                            />
                        )),
                    )}
                    <G transform={`translate(${bow} 0)`}>
                        <Path d={hull} fill={paint.ground} />
                        <Path
                            d={hull}
                            fill={solid ? paint.ink : tint(paint.ink, 0.15)}
                            stroke={paint.ink}
                            strokeWidth={1.25}
                            strokeLinejoin="round"
                            strokeDasharray={dashed ? '4 3' : undefined}
                        />
                        <Circle r={2.6} fill={paint.ink} />
                    </G>
                    {places.map(({ seat, x }) =>
                        seated ? (
                            <Seat
                                key={seat}
                                x={x}
                                mark={markOf(boatClass, seat)}
                                isCox={seat === COX}
                                isLit={seat === mySeat}
                                isEmpty={!seated.includes(seat)}
                                turn={upright ? -90 : 0}
                                {...paint}
                            />
                        ) : (
                            <Rect
                                key={seat}
                                x={x - 3.6}
                                y={-3.6}
                                width={7.2}
                                height={7.2}
                                rx={seat === COX ? 2 : 3.6}
                                fill={solid ? paint.ground : paint.ink}
                            />
                        ),
                    )}
                </G>
            </Svg>
        </View>
    );
};

export default memo(Shell);
