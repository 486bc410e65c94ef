import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { LocalTicket } from '../../global/tickets'
import useAppNavigation from '../../hooks/useAppNavigation'
import ActionRow from '../ActionRow'
import Sheet from '../Sheet'
import Text from '../Text'

type Props = { onClose: () => void; ticket: LocalTicket; visible: boolean }

export default function ChangeBookingSheet({ onClose, ticket, visible }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const navigation = useAppNavigation()
  const { bookingId, sessionId } = ticket
  return (
    <Sheet onClose={onClose} title={t('change.title')} visible={visible}>
      <Text color="textSecondary">{t('change.message')}</Text>
      <ActionRow
        icon={Users}
        label={t('change.party')}
        onPress={() => {
          onClose()
          navigation.navigate('ClassDetail', { bookingId, sessionId })
        }}
      />
      <ActionRow
        icon={CalendarClock}
        label={t('change.move')}
        onPress={() => {
          onClose()
          navigation.navigate('MoveBooking', { bookingId })
        }}
      />
    </Sheet>
  )
}
