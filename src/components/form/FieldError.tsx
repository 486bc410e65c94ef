import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../../global/theme'
import Icon from '../Icon'
import Text from '../Text'

type Props = { inverse?: boolean; message: string }

export default function FieldError({ inverse, message }: Props): ReactElement {
  const color = inverse ? 'onPrimaryDanger' : 'danger'
  return (
    <View aria-live="polite" style={styles.error}>
      <Icon color={color} icon={CircleAlert} size={sizes.iconSmall} />
      <Text color={color} role="alert" style={styles.message} variant="small">
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  message: { flex: 1 },
})
