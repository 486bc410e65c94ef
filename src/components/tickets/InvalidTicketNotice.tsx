import type { LucideIcon } from 'lucide-react-native'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Smartphone from 'lucide-react-native/icons/smartphone'
import TicketX from 'lucide-react-native/icons/ticket-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../global/theme'
import type { LocalTicket } from '../../global/tickets'
import Icon from '../Icon'
import Text from '../Text'

const ICONS = {
  attended: CalendarCheck,
  cancelledByClient: TicketX,
  cancelledByStudio: TicketX,
  classCancelled: TicketX,
  ended: CalendarCheck,
  moved: Smartphone,
} satisfies Record<string, LucideIcon>

function getReason(ticket: LocalTicket): keyof typeof ICONS {
  switch (ticket.status) {
    case 'cancelled':
      if (ticket.cancelledBy === 'client') {
        return 'cancelledByClient'
      }
      return ticket.sessionSnapshot.status === 'cancelled' ? 'classCancelled' : 'cancelledByStudio'
    case 'checked_in':
      return 'attended'
    case 'confirmed':
      return 'ended'
    case 'moved':
      return 'moved'
  }
}

type Props = { ticket: LocalTicket }

/** Takes the QR code's position on a ticket that no longer admits anyone. */
export default function InvalidTicketNotice({ ticket }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const reason = getReason(ticket)
  return (
    <View style={styles.notice}>
      <Icon color="textSecondary" icon={ICONS[reason]} size={56} />
      <Text align="center">{t(`invalid.${reason}`)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md, paddingTop: 28 },
})
