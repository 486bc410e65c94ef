export type HapticFeedback = 'success' | 'warning' | 'error' | 'selection'

export type HapticsService = {
  trigger(feedback: HapticFeedback): void
}
