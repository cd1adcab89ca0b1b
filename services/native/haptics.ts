import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

import type { HapticsService } from '../haptics'

/** A device without a vibration motor rejects, which must not affect the save. */
function playFeedback(type: NotificationFeedbackType): void {
  notificationAsync(type).catch(() => undefined)
}

export const nativeHaptics: HapticsService = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyWarning: () => playFeedback(NotificationFeedbackType.Warning),
}
