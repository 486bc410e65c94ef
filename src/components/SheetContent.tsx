import { type ReactElement, type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { colors, spacing } from '../global/theme'
import Text from './Text'

type Props = {
  children: ReactNode
  /** The main action. It stays in view while `children` scroll, also above the keyboard. */
  footer?: ReactNode
  title: string
}

export default function SheetContent({ children, footer, title }: Props): ReactElement {
  const [contentHeight, setContentHeight] = useState(0)
  const [viewportHeight, setViewportHeight] = useState(0)
  const isOverflowing = contentHeight - viewportHeight > 1
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        tabIndex={isOverflowing ? 0 : undefined}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, isOverflowing && styles.separatedFooter]}>{footer}</View>
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
  },
  footer: {
    borderTopColor: colors.transparent,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  separatedFooter: { borderTopColor: colors.border },
})
