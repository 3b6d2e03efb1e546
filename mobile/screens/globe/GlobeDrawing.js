import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import Pill from '../../components/Pill';
import { brand, useColours } from '../../src/theme';
import { GLOBE_RADIUS, GLOBE_SIZE, globeView } from '../../src/utils/globeView';
import BoatMarker from './BoatMarker';

const DISC = { cx: GLOBE_SIZE / 2, cy: GLOBE_SIZE / 2, r: GLOBE_RADIUS };
const COURSE = { fill: 'none', stroke: brand.white, strokeLinecap: 'round', strokeLinejoin: 'round' };
const PIN = { width: 140, height: 40 };

/** Unit steps on the screen: `along` the route, and `across` it towards the top. */
const bearingsOf = ({ ports: [{ point: start }, { point: finish }], centre }) => {
    const angle = Math.atan2(start[1] - finish[1], (finish[0] - start[0]) * Math.cos((centre[1] * Math.PI) / 180));
    const [x, y] = [Math.cos(angle), Math.sin(angle)];
    return { along: [x, y], across: x > 0 ? [y, -x] : [-y, x] };
};

const Pinned = ({ at: [x, y], children }) => (
    <View style={[styles.pin, { left: x - PIN.width / 2, top: y - PIN.height / 2 }]}>{children}</View>
);

/** The boat is flagged on one side of the route and the ports are named on the other, so neither hides it. */
const GlobeDrawing = ({ voyage, centre, zoom }) => {
    const { shade } = useColours();
    const { land, grid, pathOf, place } = globeView(centre, zoom);
    const { along, across } = bearingsOf(voyage);

    const boat = place(voyage.boat);
    const flag = boat && [boat[0] + across[0] * 50, boat[1] + across[1] * 32];
    const ports = voyage.ports
        .map(({ name, point }, index) => ({ name, at: place(point), outwards: index === 0 ? -12 : 12 }))
        .filter((port) => port.at && zoom === voyage.zoom);

    return (
        <View aria-hidden style={styles.drawing}>
            <Svg width={GLOBE_SIZE} height={GLOBE_SIZE}>
                <Circle {...DISC} r={GLOBE_SIZE / 2} fill={brand.white} fillOpacity={0.2} />
                <Circle {...DISC} fill={brand.violet} />
                <Circle {...DISC} fill={shade} fillOpacity={0.55} />
                <Path d={grid} fill="none" stroke={brand.white} strokeOpacity={0.1} strokeWidth={0.7} />
                <Path d={land} fill={brand.lilac} fillOpacity={0.8} />
                <Circle {...DISC} fill="none" stroke={brand.violet} />
                <Path d={pathOf(voyage.toGo)} {...COURSE} strokeWidth={2} strokeDasharray="0.1 5" />
                <Path d={pathOf(voyage.rowed)} {...COURSE} strokeWidth={3} />
                {ports.map(({ name, at }) => (
                    <Circle key={name} cx={at[0]} cy={at[1]} r={3.5} {...COURSE} fill={brand.violet} strokeWidth={2} />
                ))}
                {boat && <Line x1={boat[0]} y1={boat[1]} x2={flag[0]} y2={flag[1]} stroke={brand.white} />}
                {boat && <Circle cx={boat[0]} cy={boat[1]} r={10} fill={brand.white} fillOpacity={0.25} />}
                {boat && <Circle cx={boat[0]} cy={boat[1]} r={5} {...COURSE} fill={brand.violet} strokeWidth={2.5} />}
            </Svg>
            {ports.map(({ name, at: [x, y], outwards }) => (
                <Pinned
                    key={name}
                    at={[x - across[0] * 42 + along[0] * outwards, y - across[1] * 22 + along[1] * outwards]}
                >
                    <Pill onHero label={name} />
                </Pinned>
            ))}
            {boat && (
                <Pinned at={flag}>
                    <BoatMarker />
                </Pinned>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    drawing: { width: GLOBE_SIZE, height: GLOBE_SIZE, pointerEvents: 'none' },
    pin: { ...PIN, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});

export default GlobeDrawing;
