import { AccessibilityInfo } from 'react-native';

/** Says something to screen-reader users without moving their focus. */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);
