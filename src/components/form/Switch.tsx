import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, outlinedCard, radius, spacing } from '../../global/theme'
import useIsLargeText from '../../hooks/useIsLargeText'
import Icon from '../Icon'
import RowContent from '../RowContent'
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
  const isLargeText = useIsLargeText()
  return (
    <Touchable
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      role="switch"
      style={styles.row}>
      {!isLargeText && <Icon icon={icon} size={22} />}
      <RowContent>
        <Text variant="smallMedium">{label}</Text>
        <Text color="textSecondary" variant="caption">
          {caption}
        </Text>
      </RowContent>
      <View style={[styles.track, checked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  row: {
    ...outlinedCard,
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  thumb: { backgroundColor: colors.surface, borderRadius: radius.round, height: 22, width: 22 },
  track: {
    backgroundColor: colors.controlBorder,
    borderRadius: radius.round,
    padding: 3,
    width: 48,
  },
})
