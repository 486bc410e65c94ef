import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Ticket } from '../../global/roster'
import { spacing } from '../../global/theme'
import Button from '../Button'
import SheetContent from '../SheetContent'
import SheetModal from '../SheetModal'
import BookingActions from './BookingActions'
import BookingFacts from './BookingFacts'
import PaymentForm from './PaymentForm'

type Props = Ticket & { onClose: () => void }

/** What a trainer can do for one booking without its ticket. */
export default function BookingSheet({ onClose, ...ticket }: Props): ReactElement {
  const { t } = useTranslation('trainer')
  const [isPaying, setIsPaying] = useState(false)
  const { booking } = ticket
  const facts = (
    <View style={styles.facts}>
      <BookingFacts {...ticket} variant="small" />
    </View>
  )
  const dismissButton = (
    <Button label={t('booking.dismiss')} onPress={onClose} small variant="text" />
  )
  const actions = (
    <>
      <BookingActions {...ticket} onDone={onClose} onRecordPayment={() => setIsPaying(true)} />
      {dismissButton}
    </>
  )
  return (
    <SheetModal onClose={onClose} title={booking.name} visible>
      {isPaying ? (
        <PaymentForm
          booking={booking}
          dismissButton={dismissButton}
          facts={facts}
          onDone={onClose}
        />
      ) : (
        <SheetContent footer={actions} title={booking.name}>
          {facts}
        </SheetContent>
      )}
    </SheetModal>
  )
}

const styles = StyleSheet.create({
  facts: { marginTop: -spacing.sm },
})
