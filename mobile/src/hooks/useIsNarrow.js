import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** True on a small phone, or where large text leaves as little room. */
export const useIsNarrow = () => {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < ROOMY_WIDTH;
};
