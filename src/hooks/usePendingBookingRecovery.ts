import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { getBookingErrorMessage } from '../global/bookingErrors'
import { navigationRef } from '../global/navigation'
import { showToast } from '../global/toast'
import { requestAccepted, requestRefused, retryPendingBooking } from '../redux/booking'
import { useAppDispatch } from '../redux/hooks'
import useActionListener from './useActionListener'
import useIsForeground from './useIsForeground'
import useIsOnline from './useIsOnline'

function isDetailsOpen(): boolean {
  return navigationRef.getCurrentRoute()?.name === 'Details'
}

/**
 * Repeats an unanswered booking request on launch, reconnect and foreground, and reports its
 * answer when Details is not there to show it.
 */
export default function usePendingBookingRecovery(): void {
  const { t } = useTranslation('booking')
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()

  useActionListener(requestAccepted, ({ id, session }) => {
    if (!isDetailsOpen()) {
      showToast('success', t('pending.accepted', { title: session.title }), () => {
        navigationRef.navigate('Ticket', { bookingId: id })
      })
    }
  })

  useActionListener(requestRefused, (error) => {
    if (!isDetailsOpen()) {
      showToast('error', t('pending.refused', { reason: getBookingErrorMessage(error) }))
    }
  })

  useEffect(() => {
    if (isOnline && isForeground) {
      void dispatch(retryPendingBooking())
    }
  }, [dispatch, isForeground, isOnline])
}
