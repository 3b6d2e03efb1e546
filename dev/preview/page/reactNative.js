// react-native-web, with the phone's text size and its shrinking of text to fit, which it leaves out.
import { useLayoutEffect, useRef, useSyncExternalStore } from 'react';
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

const widthOf = (part) => part.getBoundingClientRect().width;

const FittedText = (props) => {
    const text = useRef(null);
    useLayoutEffect(() => {
        const { current: element } = text;
        const words = document.createRange();
        words.selectNodeContents(element);
        const fit = () => {
            let size = Web.StyleSheet.flatten(props.style).fontSize;
            do element.style.fontSize = `${size}px`;
            while (widthOf(words) > widthOf(element) && (size -= 0.5) > 4);
        };
        const watch = new ResizeObserver(() => requestAnimationFrame(fit));
        watch.observe(element);
        return () => watch.disconnect();
    });
    return <Web.Text {...props} ref={text} />;
};

export const Text = scalable((props) =>
    props.adjustsFontSizeToFit ? <FittedText {...props} /> : <Web.Text {...props} />,
);

export const TextInput = Object.assign(scalable(Web.TextInput), { State: Web.TextInput.State });

export const useWindowDimensions = () => ({ ...Web.useWindowDimensions(), fontScale: useFontScale() });
