import * as Haptics from 'expo-haptics';

import { recordUnexpectedError } from '@/services/error-reporting';

const EFFECTS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  pinDrop: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  shutter: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  EFFECTS[effect]().catch(recordUnexpectedError);
}
