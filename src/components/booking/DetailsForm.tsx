import { CommonActions } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { getErrorMessage } from '../../api/errors'
import { getBookingErrorMessage } from '../../global/bookingErrors'
import type { RootStackParams } from '../../global/navigation'
import { showToast } from '../../global/toast'
import { type BookingForm, getContactErrors } from '../../global/validation'
import useActionListener from '../../hooks/useActionListener'
import useAppNavigation from '../../hooks/useAppNavigation'
import useBookingForm from '../../hooks/useBookingForm'
import useIsOnline from '../../hooks/useIsOnline'
import useQuote from '../../hooks/useQuote'
import useSpotsConflict from '../../hooks/useSpotsConflict'
import {
  requestAccepted,
  requestRefused,
  requestUnanswered,
  retryPendingBooking,
  selectIsBookingSending,
  selectPendingBooking,
  submitBooking,
} from '../../redux/booking'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useServices } from '../../services'
import ContactFields from '../form/ContactFields'
import GuestNameFields from './GuestNameFields'
import OrderScreen from './OrderScreen'
import PendingBookingScreen from './PendingBookingScreen'
import PriceBreakdown from './PriceBreakdown'
import type { LoadedSession } from './SessionLoader'
import TotalFooter from './TotalFooter'

type Props = LoadedSession & { params: RootStackParams['Details'] }

export default function DetailsForm({ params, session, studio }: Props): ReactElement {
  const { t } = useTranslation(['booking', 'common'])
  const dispatch = useAppDispatch()
  const navigation = useAppNavigation()
  const { haptics } = useServices()
  const isOnline = useIsOnline()
  const pending = useAppSelector(selectPendingBooking)
  const isSending = useAppSelector(selectIsBookingSending)
  const form = useBookingForm(params.partySize)
  const quote = useQuote(session, params)
  const returnToClass = useSpotsConflict(session.id)
  // A request that was pending before this form opened can be for any class.
  const [isAwaitingEarlierRequest, setIsAwaitingEarlierRequest] = useState(pending !== null)
  const [error, setError] = useState<string>()

  // The answer arrives as an action, because a reconnect also repeats the pending request.
  useActionListener(requestAccepted, (booking) => {
    if (booking.sessionId !== session.id) {
      setIsAwaitingEarlierRequest(false)
      setError(undefined)
      showToast('success', t('pending.accepted', { title: booking.session.title }))
      return
    }
    haptics.trigger('success')
    navigation.dispatch((state) => {
      const ticketRoute = { name: 'Ticket', params: { bookingId: booking.id } }
      const routes = [...state.routes.slice(0, 1), ticketRoute]
      return CommonActions.reset({ ...state, index: 1, routes })
    })
  })

  useActionListener(requestRefused, (refusal) => {
    const reason = getBookingErrorMessage(refusal)
    if (isAwaitingEarlierRequest) {
      setIsAwaitingEarlierRequest(false)
      setError(t('pending.refused', { reason }))
    } else if (refusal.code === 'class_full') {
      returnToClass(refusal)
    } else {
      quote.handleRefusal(refusal)
      getContactErrors(refusal).forEach(([name, message]) => form.setError(name, { message }))
      setError(reason)
    }
  })

  useActionListener(requestUnanswered, (failure) => {
    setError(`${getErrorMessage(failure)} ${t('pending.retryIsSafe')}`)
  })

  function submit({ guestNames, ...contact }: BookingForm): void {
    Keyboard.dismiss()
    const request = {
      ...quote.order,
      ...contact,
      guestNames: guestNames.filter(Boolean),
      offerId: params.offerId,
    }
    void dispatch(submitBooking(request, session.title))
  }

  function handleConfirm(): void {
    setError(undefined)
    void (pending ? dispatch(retryPendingBooking()) : form.handleSubmit(submit)())
  }

  if (pending && isAwaitingEarlierRequest) {
    return <PendingBookingScreen error={error} pending={pending} />
  }

  const isLocked = pending !== null
  return (
    <OrderScreen
      error={error}
      footer={
        <TotalFooter
          amount={pending?.request.expectedTotal ?? quote.total}
          busy={isSending}
          caption={t('payAtStudio')}
          disabled={!isOnline}
          label={isLocked && !isSending ? t('common:actions.retry') : t('confirm')}
          onPress={handleConfirm}
        />
      }
      partySize={params.partySize}
      session={session}
      studio={studio}
      title={t('detailsTitle')}>
      <FormProvider {...form}>
        <ContactFields readOnly={isLocked} />
        <GuestNameFields isKidsClass={session.type === 'kids'} readOnly={isLocked} />
      </FormProvider>
      <PriceBreakdown classType={session.type} quote={quote} readOnly={isLocked} />
    </OrderScreen>
  )
}
