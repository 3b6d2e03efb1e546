import { createContext, useContext } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { usePreference } from '../hooks/usePreference';
import { palettes } from './palettes';

export { brand, tint } from './palettes';
export { GAP, GUTTER, radius, TOUCH, typeScale } from './scales';

const PaletteContext = createContext(palettes.light);

export const PaletteProvider = ({ children }) => {
    const [chosen] = usePreference('appearance');
    const phones = useColorScheme();
    const colours = palettes[chosen] ?? palettes[phones] ?? palettes.light;
    return (
        <PaletteContext value={colours}>
            <StatusBar barStyle={colours.scheme === 'dark' ? 'light-content' : 'dark-content'} />
            {children}
        </PaletteContext>
    );
};

export const useColours = () => useContext(PaletteContext);

/** Makes a component's `useStyles` hook. Its StyleSheet is built once for each palette. */
export const themedStyles = (build) => {
    const sheets = {};
    return function useStyles() {
        const colours = useColours();
        return (sheets[colours.scheme] ??= StyleSheet.create(build(colours)));
    };
};
