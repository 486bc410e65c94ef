import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ChangeForm from '../components/booking/ChangeForm'
import SessionLoader from '../components/booking/SessionLoader'
import MissingTicket from '../components/tickets/MissingTicket'
import type { RootScreenProps } from '../global/navigation'
import { useAppSelector } from '../redux/hooks'
import { selectTicket } from '../redux/tickets'

export default function ChangeReview({ route }: RootScreenProps<'ChangeReview'>): ReactElement {
  const { t } = useTranslation('booking')
  const { bookingId, ...selection } = route.params
  const ticket = useAppSelector((state) => selectTicket(state, bookingId))
  if (!ticket) {
    return <MissingTicket />
  }
  return (
    <SessionLoader sessionId={selection.sessionId} title={t('change.reviewTitle')}>
      {(loaded) => <ChangeForm {...loaded} selection={selection} ticket={ticket} />}
    </SessionLoader>
  )
}
