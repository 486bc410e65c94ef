import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Header from '../components/Header'
import StudioSchedule from '../components/schedule/StudioSchedule'
import StudioSwitcher from '../components/schedule/StudioSwitcher'
import Screen from '../components/Screen'
import MissingTicket from '../components/tickets/MissingTicket'
import { getCalendarDate } from '../global/dates'
import type { RootScreenProps } from '../global/navigation'
import { useAppSelector } from '../redux/hooks'
import { selectStudios } from '../redux/schedule'
import { selectTicket } from '../redux/tickets'

/** The schedule, to choose the class that a booking moves to. */
export default function MoveBooking(props: RootScreenProps<'MoveBooking'>): ReactElement {
  const { navigation, route } = props
  const { bookingId } = route.params
  const { t } = useTranslation('booking')
  const insets = useSafeAreaInsets()
  const ticket = useAppSelector((state) => selectTicket(state, bookingId))
  const studios = useAppSelector(selectStudios)
  const [studioId, setStudioId] = useState<string>()
  if (!ticket) {
    return <MissingTicket />
  }

  const studio = studios.find(({ id }) => id === studioId) ?? ticket.studio
  const header = (
    <Header title={t('change.moveTitle')}>
      <StudioSwitcher onChange={setStudioId} studioId={studio.id} studios={studios} />
    </Header>
  )
  return (
    <Screen header={header}>
      <StudioSchedule
        bottomInset={insets.bottom}
        initialDate={getCalendarDate(ticket.sessionSnapshot.startsAt, ticket.studio.timezone)}
        onSelectSession={(sessionId) =>
          navigation.navigate('ClassDetail', { bookingId, sessionId })
        }
        studio={studio}
      />
    </Screen>
  )
}
