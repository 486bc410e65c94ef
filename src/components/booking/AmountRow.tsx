import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../global/theme'
import Text from '../Text'

type Props = { emphasized?: boolean; label: string; value: string }

export default function AmountRow({ emphasized, label, value }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text style={styles.label} variant="small">
        {label}
      </Text>
      <Text align="right" variant={emphasized ? 'title' : 'small'}>
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 3 },
})
