import Store from 'lucide-react-native/icons/store'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { MemberCardResponse } from '../../api/generated'
import { formatLastDay } from '../../global/cards'
import { formatMoney } from '../../global/money'
import PaymentNotice from './PaymentNotice'

type Props = { card: MemberCardResponse; onCancel: () => void; payBy: string }

/** A card that awaits payment at the studio. */
export default function StudioPaymentNotice({ card, onCancel, payBy }: Props): ReactElement {
  const { t } = useTranslation('cards')
  return (
    <PaymentNotice
      actions={[{ label: t('cancel.action'), onPress: onCancel }]}
      color="warning"
      hint={t('payment.payAtStudioHint', { date: formatLastDay(payBy) })}
      icon={Store}
      name={card.name}
      status={t('payment.payAtStudio', { price: formatMoney(card.price) })}
    />
  )
}
