import { useWindowDimensions } from 'react-native';

/** Gives the style of a part that needs some `width` of a wrapping row. Large text needs more, so it wraps sooner. */
export const useShare = () => {
    const { fontScale } = useWindowDimensions();
    return (width) => ({ flexGrow: width, flexShrink: 1, flexBasis: width * Math.min(fontScale, 2) });
};
