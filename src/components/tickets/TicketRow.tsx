import ChevronRight from 'lucide-react-native/icons/chevron-right'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { outlinedCard, spacing } from '../../global/theme'
import { isTicketValid, type LocalTicket } from '../../global/tickets'
import useAppNavigation from '../../hooks/useAppNavigation'
import Icon from '../Icon'
import Tag from '../Tag'
import Touchable from '../Touchable'
import BookingSummary from './BookingSummary'
import TicketStateTag from './TicketStateTag'

type Props = { now: number; ticket: LocalTicket }

export default function TicketRow({ now, ticket }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const navigation = useAppNavigation()
  const isValid = isTicketValid(ticket, now)
  return (
    <Touchable
      onPress={() => navigation.navigate('Ticket', { bookingId: ticket.bookingId })}
      style={styles.card}>
      <View style={styles.summary}>
        <BookingSummary
          muted={!isValid}
          now={now}
          partySize={ticket.partySize}
          session={ticket.sessionSnapshot}
          studio={ticket.studio}>
          <TicketStateTag now={now} ticket={ticket} />
          {isValid && ticket.rescheduledFrom !== null && (
            <Tag label={t('newTime')} tone="warning" />
          )}
        </BookingSummary>
      </View>
      <Icon icon={isValid ? QrCode : ChevronRight} size={22} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    ...outlinedCard,
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  summary: { flex: 1 },
})
