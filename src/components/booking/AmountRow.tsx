import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../global/theme'
import useIsLargeText from '../../hooks/useIsLargeText'
import Text from '../Text'

type Props = { emphasized?: boolean; label: string; value: string }

export default function AmountRow({ emphasized, label, value }: Props): ReactElement {
  const isLargeText = useIsLargeText()
  return (
    <View accessible style={styles.row}>
      <Text style={isLargeText ? styles.stackedLabel : styles.label} variant="small">
        {label}
      </Text>
      <Text variant={emphasized ? 'title' : 'small'}>{value}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: 3,
  },
  stackedLabel: { width: '100%' },
})
