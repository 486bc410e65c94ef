import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { toApiError } from '../../api/errors'
import { useChangeBookingMutation } from '../../api/generated'
import { getBookingErrorMessage } from '../../global/bookingErrors'
import { formatDateAndTime } from '../../global/dates'
import { formatMoney } from '../../global/money'
import type { Selection } from '../../global/navigation'
import type { LocalTicket } from '../../global/tickets'
import { showToast } from '../../global/toast'
import { guestsSchema, resizeGuestNames } from '../../global/validation'
import useAppNavigation from '../../hooks/useAppNavigation'
import useIsOnline from '../../hooks/useIsOnline'
import useQuote from '../../hooks/useQuote'
import useSpotsConflict from '../../hooks/useSpotsConflict'
import Text from '../Text'
import AmountRow from './AmountRow'
import GuestNameFields from './GuestNameFields'
import OrderScreen from './OrderScreen'
import PriceBreakdown from './PriceBreakdown'
import type { LoadedSession } from './SessionLoader'
import TotalFooter from './TotalFooter'

type Props = LoadedSession & { selection: Selection; ticket: LocalTicket }

export default function ChangeForm({ selection, session, studio, ticket }: Props): ReactElement {
  const { t } = useTranslation('booking')
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const quote = useQuote(session, selection, ticket)
  const returnToClass = useSpotsConflict(session.id)
  const [changeBooking, { error, isLoading }] = useChangeBookingMutation()
  const form = useForm({
    defaultValues: { guestNames: resizeGuestNames(ticket.guestNames, selection.partySize) },
    resolver: zodResolver(guestsSchema),
  })

  const { bookingId, sessionSnapshot: bookedSession } = ticket
  const paidAmount = ticket.total - ticket.amountDue
  const amountDue = quote.total - paidAmount

  async function submit({ guestNames }: { guestNames: string[] }): Promise<void> {
    const bookingOrder = { ...quote.order, guestNames: guestNames.filter(Boolean) }
    const result = await changeBooking({ bookingOrder, id: bookingId })
    if (result.data) {
      showToast('success', t('change.done'))
      navigation.popTo('Ticket', { bookingId })
      return
    }
    const failure = toApiError(result.error)
    if (failure.code === 'class_full') {
      returnToClass(failure)
    } else {
      quote.handleRefusal(failure)
    }
  }

  return (
    <OrderScreen
      error={error && getBookingErrorMessage(error)}
      footer={
        <TotalFooter
          amount={Math.abs(amountDue)}
          busy={isLoading}
          caption={t(amountDue < 0 ? 'refundAtStudio' : 'payAtStudio')}
          disabled={!isOnline}
          label={t('confirm')}
          onPress={() => void form.handleSubmit(submit)()}
        />
      }
      partySize={selection.partySize}
      session={session}
      studio={studio}
      title={t('change.reviewTitle')}>
      <Text color="textSecondary" variant="small">
        {t('change.replaces', {
          count: ticket.partySize,
          time: formatDateAndTime(bookedSession.startsAt, ticket.studio.timezone),
          title: bookedSession.title,
        })}
      </Text>
      <FormProvider {...form}>
        <GuestNameFields isKidsClass={session.type === 'kids'} readOnly={isLoading} />
      </FormProvider>
      <PriceBreakdown classType={session.type} quote={quote} readOnly={isLoading} />
      {paidAmount > 0 && <AmountRow label={t('alreadyPaid')} value={formatMoney(-paidAmount)} />}
    </OrderScreen>
  )
}
