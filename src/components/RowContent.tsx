import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import useIsLargeText from '../hooks/useIsLargeText'

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> }

/** The text of a row that wraps. It fills the free width, or a whole line when text is large. */
export default function RowContent({ children, style }: Props): ReactElement {
  const isLargeText = useIsLargeText()
  return <View style={[isLargeText ? styles.wholeLine : styles.freeWidth, style]}>{children}</View>
}

const styles = StyleSheet.create({
  freeWidth: { flex: 1 },
  wholeLine: { width: '100%' },
})
