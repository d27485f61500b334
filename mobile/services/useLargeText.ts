import { useWindowDimensions } from 'react-native';
import { browserTextScale } from './browserTextScale';

/** Past this scale, two things side by side leave a few characters to a line. */
const LARGE = 1.4;

export const useLargeText = (): boolean => useWindowDimensions().fontScale * browserTextScale > LARGE;
