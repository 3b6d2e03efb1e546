import { View } from 'react-native';
import { GAP, radius, themedStyles, tint } from '../src/theme';
import Column from './Column';

/** Grey blocks of the given heights, where cards are about to be. */
const Skeleton = ({ heights = [64, 64, 64] }) => {
    const styles = useStyles();
    return (
        <Column gap={GAP} accessible role="progressbar" aria-label="Loading">
            {heights.map((height, index) => (
                <View key={index} style={[styles.block, { height }]} />
            ))}
        </Column>
    );
};

const useStyles = themedStyles((colours) => ({
    block: { borderRadius: radius.card, backgroundColor: tint(colours.second, 0.1) },
}));

export default Skeleton;
