import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, spacing } from '../global/theme'
import useIsShort from '../hooks/useIsShort'
import Icon from './Icon'
import Text from './Text'

type Props = {
  /** Buttons that say what to do next. */
  children?: ReactNode
  icon: LucideIcon
  message: string
  title: string
}

/** Fills a scrolling parent: a `Screen` with `scroll`, or a list's `ListEmptyComponent`. */
export default function EmptyState({ children, icon, message, title }: Props): ReactElement {
  const isShort = useIsShort()
  return (
    <View style={[styles.state, isShort && styles.shortState]}>
      <View style={[styles.circle, isShort && styles.shortCircle]}>
        <Icon icon={icon} size={isShort ? 26 : 44} />
      </View>
      <Text align="center" role="heading" variant="heading">
        {title}
      </Text>
      <Text align="center" color="textSecondary">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.md, maxWidth: '100%' },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.round,
    height: 96,
    justifyContent: 'center',
    width: 96,
  },
  shortCircle: { height: 52, marginBottom: spacing.xs, width: 52 },
  shortState: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    padding: spacing.xxl,
  },
})
