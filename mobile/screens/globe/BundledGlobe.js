import { useState } from 'react';
import { PanResponder, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { radius, themedStyles, tint } from '../../src/theme';
import { turnedBy } from '../../src/utils/globeView';
import GlobeDrawing from './GlobeDrawing';

const SLOP = 4;

const dragging = (onDrag) => {
    let last;
    return PanResponder.create({
        // A drag that starts up or down is left to scroll the page.
        onMoveShouldSetPanResponder: (_event, { dx, dy }) => Math.abs(dx) > Math.max(SLOP, Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderGrant: () => void (last = { dx: 0, dy: 0 }),
        onPanResponderMove: (_event, { dx, dy }) => {
            onDrag({ dx: dx - last.dx, dy: dy - last.dy });
            last = { dx, dy };
        },
    }).panHandlers;
};

/** The globe that needs no network. It opens on the route, and turns under the finger. */
const BundledGlobe = ({ voyage, label }) => {
    const styles = useStyles();
    const onRoute = { centre: voyage.centre, zoom: voyage.zoom, hasMoved: false };
    const [view, setView] = useState(onRoute);
    const [handlers] = useState(() =>
        dragging((drag) =>
            setView(({ centre, zoom }) => ({ centre: turnedBy(centre, zoom, drag), zoom, hasMoved: true })),
        ),
    );

    const jump = view.hasMoved
        ? { icon: 'locate-outline', label: 'Back to the route', onPress: () => setView(onRoute) }
        : {
              icon: 'earth-outline',
              label: 'See the whole globe',
              onPress: () => setView({ ...view, zoom: 1, hasMoved: true }),
          };

    return (
        <View>
            <View accessible role="img" aria-label={label} style={styles.globe} {...handlers}>
                <GlobeDrawing voyage={voyage} centre={view.centre} zoom={view.zoom} />
            </View>
            {(view.hasMoved || view.zoom > 1) && <IconButton {...jump} size={22} tone="onColour" style={styles.jump} />}
        </View>
    );
};

const useStyles = themedStyles((colours) => ({
    globe: { alignSelf: 'center', userSelect: 'none' },
    jump: {
        position: 'absolute',
        right: -4,
        bottom: -4,
        borderRadius: radius.round,
        backgroundColor: tint(colours.onColour),
    },
}));

export default BundledGlobe;
