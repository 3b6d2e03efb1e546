import { Text } from 'react-native';
import { typeScale, useColours } from '../src/theme';

/** `size` is a step of the type scale, and `tone` a colour of the palette. */
const AppText = ({ size = 'body', tone = 'ink', centred, lines, style, ...props }) => {
    const colours = useColours();
    return (
        <Text
            numberOfLines={lines}
            maxFontSizeMultiplier={2}
            style={[
                typeScale[size],
                { color: colours[tone], flexShrink: 1 },
                centred && { textAlign: 'center' },
                style,
            ]}
            {...props}
        />
    );
};

export default AppText;
