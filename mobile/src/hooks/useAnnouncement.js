import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the words whenever they change. */
export const useAnnouncement = (words) =>
    useEffect(() => {
        if (words) AccessibilityInfo.announceForAccessibility(words);
    }, [words]);
