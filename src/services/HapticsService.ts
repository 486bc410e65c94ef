export type HapticFeedback = 'success' | 'warning' | 'error'

export type HapticsService = {
  trigger(feedback: HapticFeedback): void
}
