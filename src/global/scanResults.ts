import type { LucideIcon } from 'lucide-react-native'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import CircleX from 'lucide-react-native/icons/circle-x'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Repeat from 'lucide-react-native/icons/repeat'
import TimerOff from 'lucide-react-native/icons/timer-off'
import type { CheckInResult } from '../api/generated'
import type { HapticFeedback } from '../services'
import type { ColorName } from './theme'

type ResultStyle = {
  background: ColorName
  foreground: ColorName
  haptic: HapticFeedback
  icon: LucideIcon
}

/** Each result has its own color and icon, so that it can be told at arm's length. */
export const RESULT_STYLES: Record<CheckInResult, ResultStyle> = {
  already_checked_in: {
    background: 'warningFill',
    foreground: 'warning',
    haptic: 'warning',
    icon: Repeat,
  },
  cancelled: { background: 'danger', foreground: 'onPrimary', haptic: 'error', icon: CircleX },
  checked_in: {
    background: 'success',
    foreground: 'onPrimary',
    haptic: 'success',
    icon: CircleCheck,
  },
  too_early: { background: 'warning', foreground: 'onPrimary', haptic: 'warning', icon: Hourglass },
  too_late: { background: 'dangerFill', foreground: 'danger', haptic: 'error', icon: TimerOff },
  unknown_ticket: {
    background: 'textSecondary',
    foreground: 'onPrimary',
    haptic: 'error',
    icon: CircleQuestionMark,
  },
  wrong_class: {
    background: 'accentBright',
    foreground: 'primary',
    haptic: 'error',
    icon: ArrowLeftRight,
  },
}
