import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatTime } from '../../global/dates'
import type { Ticket } from '../../global/roster'
import { describeGuests, describeParty, describePayment } from '../../global/rosterText'
import { spacing, type TextVariant } from '../../global/theme'
import Tag from '../Tag'
import Text from '../Text'

type Props = Ticket & { variant?: TextVariant }

/** A booking's party, extras, guests, check-in state and amount due. */
export default function BookingFacts(props: Props): ReactElement {
  const { booking, rosterClass, variant = 'caption' } = props
  const { t } = useTranslation('trainer')
  const { amountDue, checkedInAt, isWaitingToSync, status } = booking
  const guests = describeGuests(booking, rosterClass)

  function renderState(): ReactElement {
    if (status === 'cancelled') {
      return <Tag label={t('booking.cancelled')} tone="danger" />
    }
    if (isWaitingToSync) {
      const label = t(checkedInAt ? 'booking.waitingToSync' : 'booking.undoWaitingToSync')
      return <Tag label={label} tone="warning" />
    }
    if (checkedInAt) {
      const time = formatTime(checkedInAt, rosterClass.studio.timezone)
      return <Tag label={t('booking.checkedInAt', { time })} tone="success" />
    }
    return <Tag label={t('booking.notCheckedIn')} />
  }

  return (
    <View style={styles.facts}>
      <Text color="textSecondary" variant={variant}>
        {describeParty(booking)}
      </Text>
      {guests !== undefined && (
        <Text color="textSecondary" variant={variant}>
          {guests}
        </Text>
      )}
      <View style={styles.state}>
        {renderState()}
        {(status !== 'cancelled' || amountDue < 0) && (
          <Text color="textSecondary" style={styles.payment} variant={variant}>
            {describePayment(status === 'cancelled' ? { amountDue } : booking)}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { gap: 2 },
  payment: { flexShrink: 1 },
  state: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xs,
    rowGap: spacing.xs,
  },
})
