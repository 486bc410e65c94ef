import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useIsOnline from '../../hooks/useIsOnline'
import {
  retryPendingBooking,
  selectIsBookingSending,
  selectPendingBooking,
} from '../../redux/booking'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import Banner from '../Banner'
import StaleDataBanner from '../StaleDataBanner'

type Props = { hasRefreshFailed: boolean; onRetry: () => void }

/** The most pressing reason why the ticket list may be incomplete. */
export default function TicketsBanner(props: Props): ReactElement {
  const { t } = useTranslation(['tickets', 'common'])
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const pending = useAppSelector(selectPendingBooking)
  const isSending = useAppSelector(selectIsBookingSending)

  if (pending) {
    const retry = {
      label: t('common:actions.retry'),
      onPress: () => void dispatch(retryPendingBooking()),
    }
    return (
      <Banner
        action={isOnline && !isSending ? retry : undefined}
        icon={Hourglass}
        message={t('pending', { title: pending.classTitle })}
      />
    )
  }
  return (
    <StaleDataBanner {...props} failureMessage={t('refreshFailed')} offlineMessage={t('offline')} />
  )
}
