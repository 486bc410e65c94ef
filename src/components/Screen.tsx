import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, spacing } from '../global/theme'

type Props = {
  background?: 'background' | 'primary' | 'surface'
  children?: ReactNode
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode
  /** The `Header`, and any `Banner` that must not scroll away. */
  header: ReactNode
  /** Wraps `children` in a scroll view. Leave it off when `children` is a list. */
  scroll?: boolean
}

export default function Screen(props: Props): ReactElement {
  const { background = 'surface', children, footer, header, scroll } = props
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the home indicator's inset.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      {scroll ? (
        <ScrollView
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom }]}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            background !== 'primary' && styles.lightFooter,
            { paddingBottom: bottom + spacing.md },
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  lightFooter: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
})
