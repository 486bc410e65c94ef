import CloudOff from 'lucide-react-native/icons/cloud-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate, formatTime, getCalendarDate } from '../../global/dates'
import useIsOnline from '../../hooks/useIsOnline'
import Banner from '../Banner'

type Props = {
  fetchedAt: number
  hasRefreshFailed: boolean
  now: number
  onRetry: () => void
  timezone: string
}

/** Says how old the stored schedule is, when it cannot be refreshed. */
export default function StaleScheduleBanner(props: Props): ReactElement | null {
  const { fetchedAt, hasRefreshFailed, now, onRetry, timezone } = props
  const { t } = useTranslation(['schedule', 'common'])
  const isOnline = useIsOnline()
  const date = getCalendarDate(fetchedAt, timezone)
  const timeOfDay = formatTime(fetchedAt, timezone)
  const isFromToday = date === getCalendarDate(now, timezone)
  const time = isFromToday ? timeOfDay : `${formatDate(date, 'short')}, ${timeOfDay}`

  if (!isOnline) {
    return <Banner icon={WifiOff} message={t('offline', { time })} />
  }
  if (hasRefreshFailed) {
    return (
      <Banner
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
        icon={CloudOff}
        message={t('unreachable', { time })}
      />
    )
  }
  return null
}
