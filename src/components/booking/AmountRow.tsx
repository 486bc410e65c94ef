import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../global/theme'
import RowContent from '../RowContent'
import Text from '../Text'

type Props = { emphasized?: boolean; label: string; value: string }

export default function AmountRow({ emphasized, label, value }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowContent>
        <Text variant="small">{label}</Text>
      </RowContent>
      <Text variant={emphasized ? 'title' : 'small'}>{value}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: 3,
  },
})
