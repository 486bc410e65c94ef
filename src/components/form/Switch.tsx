import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, spacing } from '../../global/theme'
import Icon from '../Icon'
import Text from '../Text'
import Touchable from '../Touchable'

type Props = {
  caption: string
  checked: boolean
  disabled?: boolean
  icon: LucideIcon
  label: string
  onChange: (checked: boolean) => void
}

/** A bordered row that toggles as a whole. */
export default function Switch(props: Props): ReactElement {
  const { caption, checked, disabled, icon, label, onChange } = props
  return (
    <Touchable
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      role="switch"
      style={styles.row}>
      <Icon icon={icon} size={22} />
      <View style={styles.text}>
        <Text variant="smallMedium">{label}</Text>
        <Text color="textSecondary" variant="caption">
          {caption}
        </Text>
      </View>
      <View style={[styles.track, checked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  row: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1 },
  thumb: { backgroundColor: colors.surface, borderRadius: radius.round, height: 22, width: 22 },
  track: {
    backgroundColor: colors.controlBorder,
    borderRadius: radius.round,
    padding: 3,
    width: 48,
  },
})
