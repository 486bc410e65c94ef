import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorCode, getErrorMessage } from '../../api/errors'
import { type MemberCardResponse, useCancelPurchaseMutation } from '../../api/generated'
import { getRefusalMessage } from '../../global/cards'
import { showToast } from '../../global/toast'
import ConfirmationSheet from '../ConfirmationSheet'

type Props = { card: MemberCardResponse; onClose: () => void }

export default function CancelOrderSheet({ card, onClose }: Props): ReactElement {
  const { t } = useTranslation('cards')
  const [cancelPurchase, { error, isLoading }] = useCancelPurchaseMutation()

  async function cancelOrder(): Promise<void> {
    const { data } = await cancelPurchase({ ref: card.paymentRef })
    if (data) {
      onClose()
      showToast('success', t('cancel.done'))
    }
  }

  return (
    <ConfirmationSheet
      busy={isLoading}
      cancelLabel={t('cancel.keep')}
      confirmLabel={t('cancel.action')}
      error={error && (getRefusalMessage(getErrorCode(error)) ?? getErrorMessage(error))}
      message={t('cancel.message', { name: card.name })}
      onClose={onClose}
      onConfirm={() => void cancelOrder()}
      title={t('cancel.title')}
      visible
    />
  )
}
