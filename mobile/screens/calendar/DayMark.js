import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '../../src/theme';

export const MARKS = {
    mine: { label: 'Signed up', tone: 'violet' },
    open: { label: 'Session', tone: 'faint' },
    cancelled: { label: 'Cancelled', tone: 'red' },
};

export const markFor = ({ status, myAnswer }) => {
    if (status === 'cancelled') return 'cancelled';
    return myAnswer.state === 'signed_up' ? 'mine' : 'open';
};

/** A dot, a ring or a cross: the marks differ by shape as well as colour. */
const DayMark = ({ mark, tone = MARKS[mark].tone }) => {
    const colour = useColours()[tone];
    if (mark !== 'cancelled') {
        return <View style={[styles.ring, { borderColor: colour }, mark === 'mine' && { backgroundColor: colour }]} />;
    }
    return (
        <Svg width={7} height={7}>
            <Path d="M1 1L6 6M6 1L1 6" stroke={colour} strokeWidth={1.5} strokeLinecap="round" />
        </Svg>
    );
};

const styles = StyleSheet.create({
    ring: { width: 7, height: 7, borderRadius: 4, borderWidth: 1.25 },
});

export default DayMark;
