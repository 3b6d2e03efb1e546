import { Text } from 'react-native';
import { typeScale, useColours } from '../src/theme';

// Text follows the phone's setting up to this size, so what is already large grows least.
const LARGEST_GROWN = 30;

/** `size` is a step of the type scale, and `tone` a colour of the palette. Text that `fits` shrinks to one line. */
const AppText = ({ size = 'body', tone = 'ink', centred, fits, lines, style, ...props }) => {
    const colours = useColours();
    const { lineHeight, ...font } = typeScale[size];
    return (
        <Text
            numberOfLines={fits ? 1 : lines}
            adjustsFontSizeToFit={fits}
            maxFontSizeMultiplier={Math.min(2, Math.max(1, LARGEST_GROWN / font.fontSize))}
            style={[
                font,
                // iOS shrinks a font but not its line, so a box a hair short of a set line would shrink it to nothing.
                !fits && { lineHeight },
                { color: colours[tone], flexShrink: 1 },
                centred && { textAlign: 'center' },
                style,
            ]}
            {...props}
        />
    );
};

export default AppText;
