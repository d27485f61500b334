import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { toApiError } from './apiError';

export function showToast(message: string, tone: 'good' | 'bad' = 'good'): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a failed write that has no form to show it: `save(…).unwrap().catch(showFailure)`. */
export const showFailure = (error: unknown): void => showToast(toApiError(error).message, 'bad');
