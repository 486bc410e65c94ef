import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { type ColorName, colors, radius, sizes } from '../global/theme'
import Icon from './Icon'
import Touchable from './Touchable'

type Props = {
  /** Draws a circle of this color behind the icon. */
  background?: ColorName
  color?: ColorName
  disabled?: boolean
  icon: LucideIcon
  /** The accessible name. */
  label: string
  onPress: () => void
  size?: number
  style?: StyleProp<ViewStyle>
}

export default function IconButton(props: Props): ReactElement {
  const { background = 'transparent', color, disabled, icon, label, onPress, size = 22 } = props
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        disabled && styles.disabled,
        props.style,
      ]}>
      <Icon color={color} icon={icon} size={size} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  disabled: { opacity: 0.3 },
})
