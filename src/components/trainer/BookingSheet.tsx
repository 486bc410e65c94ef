import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Ticket } from '../../global/roster'
import { spacing } from '../../global/theme'
import Button from '../Button'
import Sheet from '../Sheet'
import BookingActions from './BookingActions'
import BookingFacts from './BookingFacts'
import PaymentForm from './PaymentForm'

type Props = Ticket & { onClose: () => void }

/** What a trainer can do for one booking without its ticket. */
export default function BookingSheet({ onClose, ...ticket }: Props): ReactElement {
  const { t } = useTranslation('trainer')
  const [isPaying, setIsPaying] = useState(false)
  return (
    <Sheet onClose={onClose} title={ticket.booking.name} visible>
      <View style={styles.facts}>
        <BookingFacts {...ticket} variant="small" />
      </View>
      {isPaying ? (
        <PaymentForm booking={ticket.booking} onDone={onClose} />
      ) : (
        <BookingActions {...ticket} onDone={onClose} onRecordPayment={() => setIsPaying(true)} />
      )}
      <Button label={t('booking.dismiss')} onPress={onClose} small variant="text" />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  facts: { marginBottom: spacing.sm, marginTop: -spacing.sm },
})
