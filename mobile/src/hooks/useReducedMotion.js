import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';

const motion = createStore(() => ({ isReduced: false }));
const note = (isReduced) => motion.setState({ isReduced });
AccessibilityInfo.isReduceMotionEnabled().then(note);
AccessibilityInfo.addEventListener('reduceMotionChanged', note);

export const useReducedMotion = () => useStore(motion).isReduced;
