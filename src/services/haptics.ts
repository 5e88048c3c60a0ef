import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export interface Haptics {
  /** Marks Start and Stop. */
  playImpact: () => void
  /** Marks a save and the goal. */
  playSuccess: () => void
}

export function createPhoneHaptics(): Haptics {
  return {
    playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  }
}
