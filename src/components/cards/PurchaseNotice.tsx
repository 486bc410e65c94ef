import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleX from 'lucide-react-native/icons/circle-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getRefusalMessage } from '../../global/cards'
import { purchaseDismissed, type TrackedPurchase } from '../../redux/cards'
import { isAwaitingResult } from '../../redux/cards/purchases'
import { useAppDispatch } from '../../redux/hooks'
import PaymentNotice from './PaymentNotice'
import PendingPaymentNotice from './PendingPaymentNotice'

type Props = { onCorrect: () => void; onRetry: () => void; purchase: TrackedPurchase }

export default function PurchaseNotice({ onCorrect, onRetry, purchase }: Props): ReactElement {
  const { idempotencyKey, product, refusalCode = '', request, startedAt, status } = purchase
  const { t } = useTranslation(['cards', 'common'])
  const dispatch = useAppDispatch()
  const { name } = product

  if (isAwaitingResult(purchase)) {
    return request.receipt ? (
      <PendingPaymentNotice name={name} startedAt={startedAt} />
    ) : (
      <PaymentNotice hint={t('payment.orderingHint')} name={name} status={t('payment.ordering')} />
    )
  }
  // An unspent receipt cannot be dismissed.
  if (status === 'refused' && request.receipt) {
    return (
      <PaymentNotice
        actions={[{ label: t('payment.checkDetails'), onPress: onCorrect }]}
        color="warning"
        hint={t('payment.receiptRefusedHint')}
        icon={CircleAlert}
        name={name}
        status={t('payment.receiptRefused')}
      />
    )
  }
  const isDeclined = status === 'declined'
  return (
    <PaymentNotice
      actions={[
        { label: t('common:actions.retry'), onPress: onRetry },
        { label: t('payment.dismiss'), onPress: () => dispatch(purchaseDismissed(idempotencyKey)) },
      ]}
      color="danger"
      hint={isDeclined ? t('payment.declinedHint') : getRefusalMessage(refusalCode)}
      icon={CircleX}
      name={name}
      status={t(isDeclined ? 'payment.declined' : 'payment.refused')}
    />
  )
}
