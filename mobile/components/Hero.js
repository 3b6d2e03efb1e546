import { View } from 'react-native';
import { GAP, GUTTER, radius, themedStyles } from '../src/theme';

/** The violet card that leads a screen. Its text takes the tone 'onColour'. */
const Hero = ({ style, ...props }) => <View style={[useStyles().hero, style]} {...props} />;

const useStyles = themedStyles((colours) => ({
    hero: { backgroundColor: colours.violet, borderRadius: radius.card, padding: GUTTER, gap: GAP, overflow: 'hidden' },
}));

export default Hero;
