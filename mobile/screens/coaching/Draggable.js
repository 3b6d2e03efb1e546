import { useEffect, useRef, useState } from 'react';
import { PanResponder, View } from 'react-native';

const SLACK = 6;

const pointOf = ({ nativeEvent }) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

/** Lets its child be dragged by a useDragging `dragging`. `inRow` leaves sideways swipes to the list that holds it. */
const Draggable = ({ item, dragging, inRow, children }) => {
    const latest = useRef();
    const isLifted = useRef(false);
    useEffect(() => {
        latest.current = { item, ...dragging };
    });
    // Someone who withdraws in mid-air has no release.
    useEffect(() => () => void (isLifted.current && latest.current.abandon()), []);

    const [{ panHandlers }] = useState(() =>
        PanResponder.create({
            onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
                inRow ? Math.abs(dy) > Math.max(SLACK, Math.abs(dx) / 3) : Math.hypot(dx, dy) > SLACK,
            onPanResponderTerminationRequest: () => false,
            onPanResponderGrant: (event) => {
                isLifted.current = true;
                latest.current.lift(latest.current.item, pointOf(event));
            },
            onPanResponderMove: (event) => latest.current.follow(pointOf(event)),
            onPanResponderRelease: (event) => {
                isLifted.current = false;
                latest.current.drop(latest.current.item, pointOf(event));
            },
            onPanResponderTerminate: () => {
                isLifted.current = false;
                latest.current.abandon();
            },
        }),
    );

    // iOS would give the drag to the scrolling screen, unless that is stilled as the finger lands.
    const stilling = !inRow && {
        onTouchStart: () => dragging.setTouched(true),
        onTouchEnd: () => dragging.setTouched(false),
        onTouchCancel: () => dragging.setTouched(false),
    };
    return (
        <View {...panHandlers} {...stilling}>
            {children}
        </View>
    );
};

export default Draggable;
