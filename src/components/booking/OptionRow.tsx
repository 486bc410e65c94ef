import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { listRow, spacing } from '../../global/theme'
import RowContent from '../RowContent'

type Props = { children: ReactNode; control?: ReactNode }

/** A row of Class detail, with a stepper at its end. */
export default function OptionRow({ children, control }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent>{children}</RowContent>
      {control}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...listRow, minHeight: 71, paddingVertical: spacing.md },
})
