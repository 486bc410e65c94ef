import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '../global/theme'
import Banner from './Banner'
import Button from './Button'
import Sheet from './Sheet'
import Text from './Text'

type Props = {
  busy?: boolean
  cancelLabel: string
  confirmLabel: string
  destructive?: boolean
  /** Why the last confirmation failed. */
  error?: string
  message: string
  onClose: () => void
  onConfirm: () => void
  title: string
  visible: boolean
}

export default function ConfirmationSheet(props: Props): ReactElement {
  const { busy, cancelLabel, confirmLabel, destructive, error, onClose, onConfirm } = props
  return (
    <Sheet onClose={onClose} title={props.title} visible={props.visible}>
      <Text style={styles.message}>{props.message}</Text>
      {error !== undefined && <Banner inset message={error} tone="danger" />}
      <Button
        busy={busy}
        label={confirmLabel}
        onPress={onConfirm}
        variant={destructive ? 'danger' : 'primary'}
      />
      <Button disabled={busy} label={cancelLabel} onPress={onClose} variant="outline" />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
})
