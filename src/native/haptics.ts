import { trigger } from 'react-native-haptic-feedback'

import type { HapticsService } from '../services'

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const

export const haptics: HapticsService = {
  trigger: (feedback) => trigger(FEEDBACK_TYPES[feedback]),
}
