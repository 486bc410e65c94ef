import type { ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { toApiError } from '../../api/errors'
import { useJoinWaitlistMutation } from '../../api/generated'
import { getBookingErrorMessage } from '../../global/bookingErrors'
import { spacing } from '../../global/theme'
import { showToast } from '../../global/toast'
import { type BookingForm, getContactErrors } from '../../global/validation'
import useAppNavigation from '../../hooks/useAppNavigation'
import useBookingForm from '../../hooks/useBookingForm'
import useIsOnline from '../../hooks/useIsOnline'
import { contactUsed } from '../../redux/contact'
import { waitlistJoined } from '../../redux/events'
import { useAppDispatch } from '../../redux/hooks'
import OrderScreen from '../booking/OrderScreen'
import type { LoadedSession } from '../booking/SessionLoader'
import Button from '../Button'
import ContactFields from '../form/ContactFields'
import Text from '../Text'

type Props = LoadedSession & { partySize: number }

export default function WaitlistForm({ partySize, session, studio }: Props): ReactElement {
  const { t } = useTranslation('waitlist')
  const dispatch = useAppDispatch()
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const form = useBookingForm(0)
  const [joinWaitlist, { error, isLoading }] = useJoinWaitlistMutation()

  async function submit({ email, name, phone }: BookingForm): Promise<void> {
    const contact = { email, name, phone }
    const result = await joinWaitlist({
      waitlistRequest: { ...contact, partySize, sessionId: session.id },
    })
    if (result.data) {
      dispatch(contactUsed(contact))
      dispatch(waitlistJoined())
      navigation.popTo('Tabs', { params: { view: 'upcoming' }, screen: 'Tickets' })
      return
    }
    const failure = toApiError(result.error)
    if (failure.code === 'spots_available') {
      showToast('success', t('spotsAvailable'))
      navigation.replace('Details', { partySize, services: [], sessionId: session.id })
    } else {
      getContactErrors(failure).forEach(([field, message]) => form.setError(field, { message }))
    }
  }

  return (
    <OrderScreen
      error={error && getBookingErrorMessage(error)}
      footer={
        <Button
          busy={isLoading}
          disabled={!isOnline}
          label={t('confirm')}
          onPress={() => void form.handleSubmit(submit)()}
        />
      }
      partySize={partySize}
      session={session}
      studio={studio}
      title={t('title')}>
      <FormProvider {...form}>
        <ContactFields readOnly={isLoading} />
      </FormProvider>
      <Text color="textSecondary" style={styles.explanation} variant="small">
        {t('explanation')}
      </Text>
    </OrderScreen>
  )
}

const styles = StyleSheet.create({
  explanation: { marginTop: spacing.md },
})
