import Hourglass from 'lucide-react-native/icons/hourglass'
import WifiOff from 'lucide-react-native/icons/wifi-off'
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

type Props = { hasRefreshFailed: boolean; onRetry: () => void }

/** The most pressing reason why the ticket list may be incomplete. */
export default function TicketsBanner({ hasRefreshFailed, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation(['tickets', 'common'])
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const pending = useAppSelector(selectPendingBooking)
  const isSending = useAppSelector(selectIsBookingSending)
  const label = t('common:actions.retry')

  if (pending) {
    const retry = { label, onPress: () => void dispatch(retryPendingBooking()) }
    return (
      <Banner
        action={isOnline && !isSending ? retry : undefined}
        icon={Hourglass}
        message={t('pending', { title: pending.classTitle })}
      />
    )
  }
  if (!isOnline) {
    return <Banner icon={WifiOff} message={t('offline')} />
  }
  if (hasRefreshFailed) {
    return <Banner action={{ label, onPress: onRetry }} message={t('refreshFailed')} />
  }
  return null
}
