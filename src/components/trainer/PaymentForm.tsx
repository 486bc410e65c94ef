import { zodResolver } from '@hookform/resolvers/zod'
import { type ReactElement, type ReactNode, useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { createNumberMask } from 'react-native-mask-input'
import { z } from 'zod/v3'
import { getErrorMessage, toApiError } from '../../api/errors'
import {
  type PaymentRequest,
  type RosterBooking,
  useRecordPaymentMutation,
} from '../../api/generated'
import { formatMoney } from '../../global/money'
import { spacing } from '../../global/theme'
import { showToast } from '../../global/toast'
import useIsLargeText from '../../hooks/useIsLargeText'
import Banner from '../Banner'
import Button from '../Button'
import Checkbox from '../form/Checkbox'
import FormField from '../form/FormField'
import SheetContent from '../SheetContent'
import Text from '../Text'

const METHODS: PaymentRequest['method'][] = ['cash', 'qris', 'transfer', 'bank_card']
const RUPIAH_MASK = createNumberMask({ delimiter: '.', precision: 0 })

type Props = {
  booking: RosterBooking
  dismissButton: ReactNode
  facts: ReactNode
  onDone: () => void
}

/** The payment step of a `BookingSheet`. */
export default function PaymentForm(props: Props): ReactElement {
  const { booking, dismissButton, facts, onDone } = props
  const { t } = useTranslation('trainer')
  const isLargeText = useIsLargeText()
  const [recordPayment] = useRecordPaymentMutation()
  const [method, setMethod] = useState<PaymentRequest['method']>('cash')
  const [failure, setFailure] = useState<string>()
  // It ignores roster updates, so that the server refuses a retry of a payment that it recorded.
  const [expectedAmountDue, setExpectedAmountDue] = useState(booking.amountDue)

  const amountSchema = z
    .string()
    .transform((text) => Number(text.replace(/\D/g, '')))
    .refine(
      (amount) => amount > 0 && amount <= expectedAmountDue,
      t('payment.amountInvalid', { amount: formatMoney(expectedAmountDue) }),
    )
  const form = useForm({
    defaultValues: { amount: String(booking.amountDue) },
    resolver: zodResolver(z.object({ amount: amountSchema })),
  })

  const submit = form.handleSubmit(async ({ amount }) => {
    try {
      const paymentRequest = { amount, expectedAmountDue, method }
      await recordPayment({ id: booking.id, paymentRequest }).unwrap()
      showToast('success', t('payment.saved', { amount: formatMoney(amount), name: booking.name }))
      onDone()
    } catch (error) {
      const { amountDue } = toApiError(error).details
      if (typeof amountDue === 'number') {
        setExpectedAmountDue(amountDue)
        setFailure(t('payment.amountDueChanged', { amount: formatMoney(amountDue) }))
      } else {
        setFailure(getErrorMessage(error))
      }
    }
  })

  const footer = (
    <>
      {failure !== undefined && <Banner inset message={failure} tone="danger" />}
      <Button
        busy={form.formState.isSubmitting}
        disabled={expectedAmountDue <= 0}
        label={t('payment.submit')}
        onPress={() => void submit()}
      />
      {dismissButton}
    </>
  )

  return (
    <SheetContent footer={footer} title={booking.name}>
      {facts}
      <FormProvider {...form}>
        <FormField
          inputMode="numeric"
          label={t('payment.amount')}
          mask={RUPIAH_MASK}
          name="amount"
        />
        <View>
          <Text color="textSecondary" variant="label">
            {t('payment.method')}
          </Text>
          <View aria-label={t('payment.method')} role="radiogroup" style={styles.methods}>
            {METHODS.map((option) => (
              <Checkbox
                checked={option === method}
                key={option}
                label={t(`payment.methods.${option}`)}
                onChange={() => setMethod(option)}
                role="radio"
                style={isLargeText ? styles.wideMethod : styles.method}
              />
            ))}
          </View>
        </View>
      </FormProvider>
    </SheetContent>
  )
}

const styles = StyleSheet.create({
  method: { paddingRight: spacing.sm, width: '50%' },
  methods: { flexDirection: 'row', flexWrap: 'wrap' },
  wideMethod: { width: '100%' },
})
