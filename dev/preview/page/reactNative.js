// react-native-web, with the phone's text size, which it leaves out.
import { useSyncExternalStore } from 'react';
import * as Web from 'react-native-web';

export * from 'react-native-web';

const watchTextSize = (onChange) => {
    window.addEventListener('textsize', onChange);
    return () => window.removeEventListener('textsize', onChange);
};

const useFontScale = () => useSyncExternalStore(watchTextSize, () => window.device.fontScale);

const scalable = (Component) =>
    function Scalable({ allowFontScaling = true, maxFontSizeMultiplier = Infinity, style, ...props }) {
        const scale = Math.min(useFontScale(), allowFontScaling ? maxFontSizeMultiplier : 1);
        if (scale === 1) return <Component {...props} style={style} />;
        const { fontSize, lineHeight } = Web.StyleSheet.flatten(style);
        const scaled = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
        return <Component {...props} style={[style, scaled]} />;
    };

export const Text = scalable(Web.Text);

export const TextInput = Object.assign(scalable(Web.TextInput), { State: Web.TextInput.State });

export const useWindowDimensions = () => ({ ...Web.useWindowDimensions(), fontScale: useFontScale() });
