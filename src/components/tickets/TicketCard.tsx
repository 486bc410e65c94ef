import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { formatDateAndTime } from '../../global/dates'
import { colors, radius, spacing } from '../../global/theme'
import { isTicketValid, type LocalTicket } from '../../global/tickets'
import Banner from '../Banner'
import Text from '../Text'
import InvalidTicketNotice from './InvalidTicketNotice'
import TicketAmounts from './TicketAmounts'
import TicketCode from './TicketCode'
import TicketFacts from './TicketFacts'
import TicketStateTag from './TicketStateTag'

const NOTCH_SIZE = 24

type Props = {
  now: number
  /** The view to capture for sharing. */
  ref: Ref<View>
  ticket: LocalTicket
}

export default function TicketCard({ now, ref, ticket }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const { rescheduledFrom, sessionSnapshot: session, studio } = ticket
  const isValid = isTicketValid(ticket, now)
  return (
    <View collapsable={false} ref={ref} style={styles.backdrop}>
      <View style={styles.card}>
        {isValid && rescheduledFrom !== null && (
          <Banner
            icon={Clock}
            message={t('rescheduled', {
              from: formatDateAndTime(rescheduledFrom, studio.timezone),
              to: formatDateAndTime(session.startsAt, studio.timezone),
            })}
          />
        )}
        <View style={styles.top}>
          <TicketStateTag now={now} ticket={ticket} />
          {isValid ? <TicketCode code={ticket.code} /> : <InvalidTicketNotice ticket={ticket} />}
        </View>
        <View aria-hidden style={styles.perforation}>
          <View style={styles.notch} />
          <View style={styles.dashes}>
            <Svg height={2} width="100%">
              <Line
                stroke={colors.border}
                strokeDasharray="6 4"
                strokeWidth={2}
                x2="100%"
                y1={1}
                y2={1}
              />
            </Svg>
          </View>
          <View style={styles.notch} />
        </View>
        <View style={styles.bottom}>
          <Text role="heading" variant="heading">
            {session.title}
          </Text>
          <TicketFacts ticket={ticket} />
          <TicketAmounts ticket={ticket} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.primary },
  bottom: { gap: spacing.md, paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
  card: { backgroundColor: colors.surface, borderRadius: radius.ticket, overflow: 'hidden' },
  dashes: { flex: 1 },
  notch: {
    backgroundColor: colors.primary,
    borderRadius: radius.round,
    height: NOTCH_SIZE,
    width: NOTCH_SIZE,
  },
  perforation: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: spacing.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  top: { alignItems: 'center', paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
})
