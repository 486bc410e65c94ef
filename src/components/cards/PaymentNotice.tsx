import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { type ColorName, colors, outlinedCard, sizes, spacing } from '../../global/theme'
import Button from '../Button'
import Icon from '../Icon'
import Text from '../Text'

type Props = {
  actions?: { label: string; onPress: () => void }[]
  color?: ColorName
  hint?: string
  /** Without an icon, the notice shows a spinner. */
  icon?: LucideIcon
  name: string
  status: string
}

/** The state of a purchase that has no active card. */
export default function PaymentNotice(props: Props): ReactElement {
  const { actions = [], color = 'textSecondary', hint, icon, name, status } = props
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <View style={styles.icon}>
          {icon ? (
            <Icon color={color} icon={icon} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </View>
        <View aria-live="polite" style={styles.description}>
          <Text variant="title">{name}</Text>
          <Text color={color} variant="smallMedium">
            {status}
          </Text>
        </View>
      </View>
      {hint !== undefined && (
        <Text color="textSecondary" variant="caption">
          {hint}
        </Text>
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button {...action} key={action.label} small style={styles.action} variant="outline" />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  description: { flex: 1 },
  icon: { width: sizes.icon },
  notice: { ...outlinedCard, gap: spacing.sm },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
})
