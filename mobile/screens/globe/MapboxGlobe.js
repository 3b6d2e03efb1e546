import { StyleSheet, View } from 'react-native';
import Pill from '../../components/Pill';
import { Mapbox } from '../../src/services/map';
import { brand, GUTTER, useColours } from '../../src/theme';
import { GLOBE_RADIUS, GLOBE_SIZE } from '../../src/utils/globeView';
import BoatMarker from './BoatMarker';

const EQUATOR_AT_LEVEL_0 = 512;
const COURSE = { lineColor: brand.white, lineCap: 'round', lineJoin: 'round', lineWidth: 3 };

// The level at which Mapbox's Earth is as large as the bundled one.
const zoomLevelOf = ({ centre: [, lat], zoom }) =>
    Math.log2((2 * Math.PI * GLOBE_RADIUS * zoom * Math.cos((lat * Math.PI) / 180)) / EQUATOR_AT_LEVEL_0);

const MapboxGlobe = ({ voyage, label, onFail }) => {
    const { violet } = useColours();
    return (
        <View aria-label={label} style={styles.frame}>
            <Mapbox.MapView
                projection="globe"
                styleURL={Mapbox.StyleURL.Satellite}
                scaleBarEnabled={false}
                pitchEnabled={false}
                rotateEnabled={false}
                surfaceView={false}
                requestDisallowInterceptTouchEvent
                onMapLoadingError={onFail}
                style={styles.map}
            >
                <Mapbox.Camera defaultSettings={{ centerCoordinate: voyage.centre, zoomLevel: zoomLevelOf(voyage) }} />
                <Mapbox.Atmosphere
                    style={{ color: brand.lilac, highColor: violet, spaceColor: violet, starIntensity: 0 }}
                />
                <Mapbox.ShapeSource id="toGo" shape={voyage.toGo}>
                    <Mapbox.LineLayer id="toGoLine" style={{ ...COURSE, lineDasharray: [0, 2] }} />
                </Mapbox.ShapeSource>
                <Mapbox.ShapeSource id="rowed" shape={voyage.rowed}>
                    <Mapbox.LineLayer id="rowedLine" style={COURSE} />
                </Mapbox.ShapeSource>
                {voyage.ports.map(({ name, point }) => (
                    <Mapbox.MarkerView key={name} coordinate={point} anchor={{ x: 0.5, y: 0 }} allowOverlap>
                        <Pill onHero label={name} />
                    </Mapbox.MarkerView>
                ))}
                <Mapbox.MarkerView coordinate={voyage.boat} anchor={{ x: 0.5, y: 1 }} allowOverlap>
                    <BoatMarker />
                </Mapbox.MarkerView>
            </Mapbox.MapView>
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { height: GLOBE_SIZE + 2 * GUTTER, marginHorizontal: -GUTTER },
    map: { flex: 1 },
});

export default MapboxGlobe;
