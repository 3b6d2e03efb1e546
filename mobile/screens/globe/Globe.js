import { memo, useEffect, useState } from 'react';
import { MAPBOX_TOKEN } from '../../src/config';
import { useIsOffline } from '../../src/hooks/useIsOffline';
import { openMapbox } from '../../src/services/map';
import { voyageOf } from '../../src/utils/voyage';
import BundledGlobe from './BundledGlobe';
import MapboxGlobe from './MapboxGlobe';

/** Mapbox's globe, or the bundled one when there is no token, no signal or no map. */
const Globe = ({ route, share }) => {
    const isOffline = useIsOffline();
    const [hasMap, setHasMap] = useState(false);
    useEffect(() => {
        if (MAPBOX_TOKEN && !isOffline) openMapbox().then(() => setHasMap(true));
    }, [isOffline]);

    const scene = {
        voyage: voyageOf(route, share),
        label: `The club's boat on a globe, from ${route.from} to ${route.to}`,
    };
    return hasMap && !isOffline ? (
        <MapboxGlobe {...scene} onFail={() => setHasMap(false)} />
    ) : (
        <BundledGlobe {...scene} />
    );
};

export default memo(Globe);
