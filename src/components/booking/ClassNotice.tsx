import Hourglass from 'lucide-react-native/icons/hourglass'
import TicketIcon from 'lucide-react-native/icons/ticket'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Availability } from '../../global/sessions'
import useAppNavigation from '../../hooks/useAppNavigation'
import { useAppSelector } from '../../redux/hooks'
import { selectTickets } from '../../redux/tickets'
import Banner from '../Banner'

type Props = { availability: Availability; isChange: boolean; sessionId: string }

/** Says that the client already holds a ticket for the class, or why it cannot be booked. */
export default function ClassNotice(props: Props): ReactElement | null {
  const { availability, isChange, sessionId } = props
  const { t } = useTranslation('booking')
  const navigation = useAppNavigation()
  const ticket = useAppSelector(selectTickets).find(
    (candidate) => candidate.sessionId === sessionId && candidate.status === 'confirmed',
  )

  if (ticket && !isChange) {
    const openTicket = (): void => navigation.navigate('Ticket', { bookingId: ticket.bookingId })
    return (
      <Banner
        action={{ label: t('notice.viewTicket'), onPress: openTicket }}
        icon={TicketIcon}
        message={t('notice.booked')}
        tone="success"
      />
    )
  }
  if (availability === 'open') {
    return null
  }
  if (availability === 'full' && !isChange) {
    return <Banner icon={Hourglass} message={t('notice.waitlist')} tone="neutral" />
  }
  return <Banner message={t(`notice.${availability}`)} tone="neutral" />
}
