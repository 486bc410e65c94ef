import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorCode, getErrorMessage } from '../../api/errors'
import { type MemberCardResponse, useCancelPurchaseMutation } from '../../api/generated'
import { getRefusalMessage } from '../../global/cards'
import CancellationSheet from '../CancellationSheet'

type Props = { card: MemberCardResponse; onClose: () => void }

export default function CancelOrderSheet({ card, onClose }: Props): ReactElement {
  const { t } = useTranslation('cards')
  const [cancelPurchase, { error, isLoading }] = useCancelPurchaseMutation()

  return (
    <CancellationSheet
      busy={isLoading}
      error={error && (getRefusalMessage(getErrorCode(error)) ?? getErrorMessage(error))}
      message={t('cancel.message', { name: card.name })}
      namespace="cards"
      onClose={onClose}
      sendRequest={() => cancelPurchase({ ref: card.paymentRef })}
      visible
    />
  )
}
