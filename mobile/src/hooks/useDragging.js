import { useRef, useState } from 'react';
import { Animated } from 'react-native';

const REACH = 70;

const outside = (value, from, length) => Math.max(from - value, value - from - length, 0);

const nearest = (boxes, { x, y }) =>
    boxes
        .map((box) => {
            const [across, down] = [outside(x, box.left, box.width), outside(y, box.top, box.height)];
            const isInside = across + down === 0;
            return { ...box, distance: isInside ? 0 : Math.hypot(across, y - box.top - box.height / 2) };
        })
        .filter(({ distance }) => distance < REACH)
        .sort((a, b) => a.distance - b.distance || b.width - a.width)[0]?.target;

/**
 * Carries an item to the nearest view that was given `ref={refFor(target)}`. Where two views lie under the finger,
 * the wider wins, since it covers the other. `onDrop` gets the item and the target.
 */
export const useDragging = (onDrop) => {
    const views = useRef(new Map()).current;
    const boxes = useRef([]);
    const [finger] = useState(() => new Animated.ValueXY());
    const [carried, setCarried] = useState(null);
    const [over, setOver] = useState();
    const [isTouched, setTouched] = useState(false);

    const refFor = (target) => (view) => void (view ? views.set(target, view) : views.delete(target));

    const follow = (point) => {
        finger.setValue(point);
        setOver(nearest(boxes.current, point));
    };
    const lift = (item, point) => {
        boxes.current = [];
        for (const [target, view] of views) {
            view.measure((_x, _y, width, height, left, top) =>
                boxes.current.push({ target, left, top, width, height }),
            );
        }
        finger.setValue(point);
        setCarried(item);
    };
    const abandon = () => {
        setCarried(null);
        setOver(undefined);
        setTouched(false);
    };
    const drop = (item, point) => {
        const target = nearest(boxes.current, point);
        abandon();
        if (target !== undefined) onDrop(item, target);
    };

    return { carried, over, finger, isTouched, setTouched, refFor, lift, follow, drop, abandon };
};
