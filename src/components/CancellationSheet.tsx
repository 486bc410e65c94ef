import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '../global/toast'
import ConfirmationSheet from './ConfirmationSheet'

type Props = {
  busy: boolean
  error?: string
  message: string
  /** Holds the sheet's `cancel` texts. */
  namespace: 'cards' | 'tickets'
  onClose: () => void
  /** Sends the cancellation. The result has `data` if the server accepted it. */
  sendRequest: () => Promise<{ data?: unknown }>
  visible: boolean
}

/** Confirms the cancellation of a booking or a card order, and closes once it has succeeded. */
export default function CancellationSheet(props: Props): ReactElement {
  const { namespace, sendRequest, ...sheetProps } = props
  const { t } = useTranslation(namespace)

  async function handleConfirm(): Promise<void> {
    const { data } = await sendRequest()
    if (data) {
      sheetProps.onClose()
      showToast('success', t('cancel.done'))
    }
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      cancelLabel={t('cancel.keep')}
      confirmLabel={t('cancel.action')}
      onConfirm={() => void handleConfirm()}
      title={t('cancel.title')}
    />
  )
}
