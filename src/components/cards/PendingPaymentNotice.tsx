import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useHasPassed from '../../hooks/cards/useHasPassed'
import { CHECKING_PERIOD_MS } from '../../redux/cards/purchases'
import PaymentNotice from './PaymentNotice'

type Props = {
  name: string
  /** Absent for a purchase that another phone started. */
  startedAt?: number
}

/** A store payment without a result. */
export default function PendingPaymentNotice({ name, startedAt = 0 }: Props): ReactElement {
  const { t } = useTranslation('cards')
  const hasCheckingEnded = useHasPassed(startedAt + CHECKING_PERIOD_MS)
  return hasCheckingEnded ? (
    <PaymentNotice
      color="warning"
      hint={t('payment.pendingHint')}
      icon={Clock}
      name={name}
      status={t('payment.pending')}
    />
  ) : (
    <PaymentNotice name={name} status={t('payment.checking')} />
  )
}
