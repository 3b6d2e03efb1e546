import { act, render, screen } from '@testing-library/react-native';
import { globeRoute } from '../../../rules/globe';
import { connection } from '../../src/services/connection';
import { Mapbox, openMapbox } from '../../src/services/map';
import Globe from './Globe';

jest.mock('../../src/config', () => ({ MAPBOX_TOKEN: 'pk.test' }));
jest.mock('./BundledGlobe', () => 'BundledGlobe');
jest.mock('../../src/utils/globeView', () => ({ GLOBE_RADIUS: 114, GLOBE_SIZE: 236 }));
jest.mock('d3-geo', () => ({ geoDistance: () => 1, geoInterpolate: (from) => () => from }));
jest.mock('@rnmapbox/maps', () => ({
    ...Object.fromEntries(
        ['MapView', 'Camera', 'Atmosphere', 'ShapeSource', 'LineLayer', 'MarkerView'].map((name) => [name, name]),
    ),
    StyleURL: {},
    setAccessToken: jest.fn(async () => {}),
    setTelemetryEnabled: jest.fn(),
}));

const drawn = () => ['MapView', 'BundledGlobe'].filter((type) => screen.UNSAFE_queryByType(type));

const drawGlobe = async () => {
    connection.setState({ hasNetwork: true });
    render(<Globe route={globeRoute('atlantic')} share={0.4} />);
    await act(openMapbox);
};

test('with a token, Mapbox draws the globe, and its telemetry is off', async () => {
    await drawGlobe();
    expect(drawn()).toEqual(['MapView']);
    expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(Mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test.each([
    ['the signal goes', () => connection.setState({ hasNetwork: false })],
    ['the map fails to load', () => screen.UNSAFE_getByType('MapView').props.onMapLoadingError()],
])('the bundled globe takes over when %s', async (_when, upset) => {
    await drawGlobe();
    act(upset);
    expect(drawn()).toEqual(['BundledGlobe']);
});
