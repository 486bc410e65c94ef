import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radius, sizes, spacing } from '../../global/theme'
import Icon from '../Icon'
import Text from '../Text'
import Touchable from '../Touchable'

type Props = {
  caption?: string
  checked: boolean
  label: string
  onChange: (checked: boolean) => void
  /** A radio is one choice of several, inside a view with the `radiogroup` role. */
  role?: 'checkbox' | 'radio'
  style?: StyleProp<ViewStyle>
}

export default function Checkbox(props: Props): ReactElement {
  const { caption, checked, label, onChange, role = 'checkbox', style } = props
  return (
    <Touchable
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      role={role}
      style={[styles.row, style]}>
      <View style={[styles.box, role === 'radio' && styles.radio, checked && styles.checked]}>
        {checked && <Icon color="onPrimary" icon={Check} size={sizes.iconSmall} />}
      </View>
      <View style={styles.text}>
        <Text>{label}</Text>
        {caption !== undefined && (
          <Text color="textSecondary" variant="caption">
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    borderWidth: 1,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  radio: { borderRadius: radius.round },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
})
