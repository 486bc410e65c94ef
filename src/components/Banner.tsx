import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native'
import {
  colors,
  HEADING_FONT_SCALE,
  radius,
  sizes,
  spacing,
  type Tone,
  tones,
} from '../global/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

type Props = {
  action?: { label: string; onPress: () => void }
  icon?: LucideIcon
  /** Rounds the corners, for a banner inside the gutters. */
  inset?: boolean
  message: string
  tone?: Tone
}

export default function Banner(props: Props): ReactElement {
  const { action, icon = CircleAlert, inset, message, tone = 'warning' } = props
  const { background, foreground } = tones[tone]

  useEffect(() => {
    // iOS has no live regions.
    if (tone === 'danger' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message, tone])

  return (
    <View
      aria-live="polite"
      style={[styles.banner, inset && styles.inset, { backgroundColor: colors[background] }]}>
      <Icon color={foreground} icon={icon} size={sizes.iconSmall} />
      <Text
        color={foreground}
        maxFontSizeMultiplier={HEADING_FONT_SCALE}
        role="alert"
        style={styles.message}
        variant="captionMedium">
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text align="right" color={foreground} style={styles.link} variant="buttonSmall">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  action: {
    justifyContent: 'center',
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  inset: { borderRadius: radius.card, paddingHorizontal: spacing.md },
  link: { textDecorationLine: 'underline' },
  message: { flex: 1, paddingVertical: 11 },
})
