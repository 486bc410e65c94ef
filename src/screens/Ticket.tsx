import Share from 'lucide-react-native/icons/share'
import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Header from '../components/Header'
import HeaderAction from '../components/HeaderAction'
import Screen from '../components/Screen'
import MissingTicket from '../components/tickets/MissingTicket'
import TicketActions from '../components/tickets/TicketActions'
import TicketCard from '../components/tickets/TicketCard'
import { formatDateAndTime } from '../global/dates'
import type { RootScreenProps } from '../global/navigation'
import { formatStudioName } from '../global/sessions'
import { spacing } from '../global/theme'
import { isTicketValid, type LocalTicket } from '../global/tickets'
import { showToast } from '../global/toast'
import useNow from '../hooks/useNow'
import { useAppSelector } from '../redux/hooks'
import { selectTicket } from '../redux/tickets'
import { useServices } from '../services'

export default function Ticket({ route }: RootScreenProps<'Ticket'>): ReactElement {
  const { t } = useTranslation('tickets')
  const { share } = useServices()
  const now = useNow()
  const cardRef = useRef<View>(null)
  const ticket = useAppSelector((state) => selectTicket(state, route.params.bookingId))
  if (!ticket) {
    return <MissingTicket />
  }

  function shareTicket({ sessionSnapshot: session, studio }: LocalTicket): void {
    const message = t('share.message', {
      studio: formatStudioName(studio),
      time: formatDateAndTime(session.startsAt, studio.timezone),
      title: session.title,
    })
    share.shareView(cardRef, { fileName: 'lentur-ticket', message }).catch(() => {
      showToast('error', t('share.failed'))
    })
  }

  const shareAction = isTicketValid(ticket, now) && (
    <HeaderAction icon={Share} label={t('share.action')} onPress={() => shareTicket(ticket)} />
  )
  return (
    <Screen
      background="primary"
      header={<Header actions={shareAction} title={t('ticketTitle')} />}
      scroll>
      <View style={styles.content}>
        <TicketCard now={now} ref={cardRef} ticket={ticket} />
        <TicketActions now={now} ticket={ticket} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
})
