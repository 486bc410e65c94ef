import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import {
  colors,
  HEADING_FONT_SCALE,
  radius,
  sizes,
  spacing,
  type Tone,
  tones,
} from '../global/theme'
import type { ToastType } from '../global/toast'
import useIsMotionReduced from '../hooks/useIsMotionReduced'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const NO_ANIMATION = { duration: 0, type: 'timing' } as const
const SLIDE_ANIMATION = { duration: 200, type: 'timing' } as const

function renderToast(
  { isVisible, onPress, text1 }: ToastConfigParams<unknown>,
  icon: LucideIcon,
  tone: Tone,
): ReactElement | null {
  if (!isVisible) {
    return null
  }
  const { background, foreground } = tones[tone]
  return (
    <Touchable onPress={onPress} style={[styles.toast, { backgroundColor: colors[background] }]}>
      <Icon color={foreground} icon={icon} size={20} />
      <Text maxFontSizeMultiplier={HEADING_FONT_SCALE} style={styles.message} variant="smallMedium">
        {text1}
      </Text>
    </Touchable>
  )
}

const config: Record<ToastType, ToastConfig[string]> = {
  error: (params) => renderToast(params, CircleAlert, 'danger'),
  info: (params) => renderToast(params, Info, 'neutral'),
  success: (params) => renderToast(params, CircleCheck, 'success'),
}

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useIsMotionReduced()
  return (
    <Toast
      animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
      config={config}
      // Below the title row, so that the back button stays in reach.
      topOffset={insets.top + sizes.titleRow}
    />
  )
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  toast: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.lg,
  },
})
