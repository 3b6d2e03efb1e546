import { useWindowDimensions, View } from 'react-native';
import { firstName } from '../../../rules/words';
import AppText from '../../components/AppText';
import { themedStyles } from '../../src/theme';
import { SHELL_WIDTH } from '../../src/utils/shellGeometry';

const LONG_NAME = 7;

const percent = (units) => `${(units / SHELL_WIDTH) * 100}%`;

/** First names along one side of a shell, each at its `x` with `room` to itself. */
const SeatNames = ({ places, room }) => {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    if (places.length === 0) return null;
    return (
        <View style={[styles.names, { height: 36 * Math.min(fontScale, 1.3) }]}>
            {places.map(({ seat, x, name, place, isMe }) => (
                <View
                    key={seat}
                    accessible
                    role="group"
                    aria-label={`${place}: ${name ?? 'empty'}`}
                    style={[styles.name, { left: percent(x - room / 2), width: percent(room) }, isMe && styles.mine]}
                >
                    <AppText
                        size={isMe || firstName(name ?? '').length < LONG_NAME ? 'label' : 'tiny'}
                        tone={isMe ? 'onColour' : name ? 'ink' : 'amber'}
                        centred
                        fits
                        maxFontSizeMultiplier={1.3}
                    >
                        {isMe ? 'You' : firstName(name ?? 'Empty')}
                    </AppText>
                    <AppText size="tiny" tone={isMe ? 'onColour' : 'faint'} centred fits maxFontSizeMultiplier={1.3}>
                        {place}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

const useStyles = themedStyles((colours) => ({
    names: { width: '100%', maxWidth: 416, alignSelf: 'center' },
    name: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', paddingHorizontal: 2, borderRadius: 10 },
    mine: { backgroundColor: colours.violet },
}));

export default SeatNames;
