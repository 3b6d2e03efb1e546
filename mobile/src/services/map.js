import Mapbox from '@rnmapbox/maps';
import { MAPBOX_TOKEN } from '../config';

export { Mapbox };

let opening;

/** Settles once a map may be drawn: with the token set, and nothing about the member being reported. */
export const openMapbox = () =>
    (opening ??= Mapbox.setAccessToken(MAPBOX_TOKEN).then(() => Mapbox.setTelemetryEnabled(false)));
