import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCancelBookingMutation } from '../../api/generated'
import { getBookingErrorMessage } from '../../global/bookingErrors'
import { formatDateAndTime } from '../../global/dates'
import type { LocalTicket } from '../../global/tickets'
import { selectMemberCards } from '../../redux/cards'
import { useAppSelector } from '../../redux/hooks'
import CancellationSheet from '../CancellationSheet'

type Props = { onClose: () => void; ticket: LocalTicket; visible: boolean }

export default function CancelBookingSheet({ onClose, ticket, visible }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const [cancelBooking, { error, isLoading, reset }] = useCancelBookingMutation()
  const cards = useAppSelector(selectMemberCards)
  const { creditsUsed, partySize, sessionSnapshot: session, studio } = ticket

  const summary = t('cancel.summary', {
    count: partySize,
    time: formatDateAndTime(session.startsAt, studio.timezone),
    title: session.title,
  })
  const cardName =
    cards.find(({ id }) => id === ticket.memberCardId)?.name ?? t('cancel.unnamedCard')
  const credits = t('cancel.credits', { card: cardName, count: creditsUsed })

  function handleClose(): void {
    reset()
    onClose()
  }

  return (
    <CancellationSheet
      busy={isLoading}
      error={error && getBookingErrorMessage(error)}
      message={creditsUsed > 0 ? `${summary} ${credits}` : summary}
      namespace="tickets"
      onClose={handleClose}
      sendRequest={() => cancelBooking({ id: ticket.bookingId })}
      visible={visible}
    />
  )
}
