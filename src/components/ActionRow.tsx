import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { type ColorName, sizes, spacing } from '../global/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

type Props = { color?: ColorName; icon: LucideIcon; label: string; onPress: () => void }

/** One entry of a menu in a `Sheet`. */
export default function ActionRow({ color, icon, label, onPress }: Props): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon color={color} icon={icon} size={22} />
      <Text color={color} style={styles.label} variant="bodyMedium">
        {label}
      </Text>
      <Icon color="textSecondary" icon={ChevronRight} size={20} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
})
