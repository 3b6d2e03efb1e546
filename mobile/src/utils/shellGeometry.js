import { BOAT_CLASSES } from '../../../rules/boats';
import { COX, placesIn } from '../../../rules/crews';

/** The drawing's own units. The bow is at the left, and the keel runs along y = 0. */
export const SHELL_WIDTH = 334;
export const SHELL_HEIGHT = 108;

const HULL_LENGTHS = { 1: 210, 2: 250, 4: 300, 8: 326 };

/** Where a class's hull lies, and each place's `x` and its `oars`: -1 for bow side, 1 for stroke side. */
export const shellGeometry = (boatClass) => {
    const { seats, sculling } = BOAT_CLASSES[boatClass];
    const places = placesIn(boatClass);
    const pitch = seats === 8 ? 27 : Math.min(64, 230 / places.length, sculling ? 64 : 42);
    const oarsOf = (seat) => {
        if (seat === COX) return [];
        return sculling ? [-1, 1] : [seat % 2 === 1 ? -1 : 1];
    };
    return {
        length: HULL_LENGTHS[seats],
        bow: (SHELL_WIDTH - HULL_LENGTHS[seats]) / 2,
        pitch,
        places: places.map((seat, index) => ({
            seat,
            x: SHELL_WIDTH / 2 + (index - (places.length - 1) / 2) * pitch,
            oars: oarsOf(seat),
        })),
    };
};
