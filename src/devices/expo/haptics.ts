import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../haptics';

// A phone that can't vibrate has nothing to report.
export const haptics: Haptics = {
  // Heavy, to be felt through a glove.
  tick: () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {}),
  warn: () => void notificationAsync(NotificationFeedbackType.Warning).catch(() => {}),
};
