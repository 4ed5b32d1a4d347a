import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

export type ToastType = 'success' | 'error';

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
