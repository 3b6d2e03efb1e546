import GaugeScreen from './GaugeScreen';

export const CONDITIONS_SCREENS = { Gauge: GaugeScreen };
