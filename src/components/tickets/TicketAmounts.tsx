import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatMoney } from '../../global/money'
import { colors, spacing } from '../../global/theme'
import type { LocalTicket } from '../../global/tickets'
import AmountRow from '../booking/AmountRow'

type Props = { ticket: LocalTicket }

/** The credits, the total, and what the client or the studio still owes. */
export default function TicketAmounts({ ticket }: Props): ReactElement | null {
  const { t } = useTranslation(['tickets', 'booking'])
  const { amountDue, creditsUsed, status, total } = ticket
  const isBooked = status === 'confirmed' || status === 'checked_in'
  const isRefundDue = amountDue < 0
  // A ticket on another phone is no longer updated, so its amounts can be stale.
  if (status === 'moved' || (!isBooked && !isRefundDue)) {
    return null
  }
  const dueLabel = amountDue === 0 ? t('nothingToPay') : t('booking:payAtStudio')
  return (
    <View style={styles.amounts}>
      {isBooked && creditsUsed > 0 && (
        <AmountRow label={t('memberCard')} value={t('credits', { count: creditsUsed })} />
      )}
      {isBooked && amountDue !== total && (
        <>
          <AmountRow label={t('total')} value={formatMoney(total)} />
          <AmountRow label={t('booking:alreadyPaid')} value={formatMoney(total - amountDue)} />
        </>
      )}
      <AmountRow
        emphasized
        label={isRefundDue ? t('booking:refundAtStudio') : dueLabel}
        value={formatMoney(Math.abs(amountDue))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  amounts: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: spacing.sm },
})
