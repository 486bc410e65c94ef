import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { listRow, spacing } from '../../global/theme'

type Props = { children: ReactNode; control?: ReactNode }

/** A row of Class detail, with a stepper at its end. */
export default function OptionRow({ children, control }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.label}>{children}</View>
      {control}
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  row: { ...listRow, minHeight: 71, paddingVertical: spacing.md },
})
