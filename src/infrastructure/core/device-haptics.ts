import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@application/services/core-services';

/** A rejection is ignored: feedback is optional, and some phones have no vibration motor. */
export const deviceHaptics: Haptics = {
  playSelection: () => void selectionAsync().catch(() => null),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => null),
};
