import type { ReactElement } from 'react'
import Banner from './Banner'
import Button from './Button'

type Props = {
  busy?: boolean
  cancelLabel: string
  confirmLabel: string
  /** Why the last confirmation failed. */
  error?: string
  onClose: () => void
  onConfirm: () => void
}

/** The footer of a `Sheet` that confirms a destructive action. */
export default function ConfirmationActions(props: Props): ReactElement {
  const { busy, cancelLabel, confirmLabel, error, onClose, onConfirm } = props
  return (
    <>
      {error !== undefined && <Banner inset message={error} tone="danger" />}
      <Button busy={busy} label={confirmLabel} onPress={onConfirm} variant="danger" />
      <Button disabled={busy} label={cancelLabel} onPress={onClose} variant="outline" />
    </>
  )
}
