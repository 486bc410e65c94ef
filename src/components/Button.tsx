import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { type ColorName, colors, radius, sizes, spacing } from '../global/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

type Palette = { background: ColorName; border: ColorName; text: ColorName }

const PALETTES = {
  primary: { background: 'primary', border: 'primary', text: 'onPrimary' },
  outline: { background: 'surface', border: 'primary', text: 'primary' },
  danger: { background: 'danger', border: 'danger', text: 'onPrimary' },
  text: { background: 'transparent', border: 'transparent', text: 'primary' },
  inverse: { background: 'surface', border: 'surface', text: 'primary' },
  inverseOutline: { background: 'transparent', border: 'onPrimaryBorder', text: 'onPrimary' },
  inverseText: { background: 'transparent', border: 'transparent', text: 'onPrimary' },
} satisfies Record<string, Palette>

type Props = {
  'aria-label'?: string
  /** Shows a spinner and ignores presses. */
  busy?: boolean
  disabled?: boolean
  icon?: LucideIcon
  label: string
  onPress: () => void
  small?: boolean
  style?: StyleProp<ViewStyle>
  /** The inverse variants are for primary backgrounds. */
  variant?: keyof typeof PALETTES
}

export default function Button(props: Props): ReactElement {
  const { busy = false, disabled = false, icon, label, small, variant = 'primary' } = props
  const palette: Palette = PALETTES[variant]
  return (
    <Touchable
      aria-busy={busy}
      aria-label={props['aria-label'] ?? label}
      disabled={disabled || busy}
      onPress={props.onPress}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
        disabled && styles.disabled,
        props.style,
      ]}>
      {busy && <ActivityIndicator aria-hidden color={colors[palette.text]} />}
      {!busy && icon && <Icon color={palette.text} icon={icon} size={20} />}
      <Text
        align="center"
        color={palette.text}
        style={styles.label}
        variant={small ? 'buttonSmall' : 'button'}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.35 },
  label: { flexShrink: 1 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
})
