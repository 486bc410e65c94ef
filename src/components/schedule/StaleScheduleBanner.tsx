import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate, formatTime, getCalendarDate } from '../../global/dates'
import StaleDataBanner from '../StaleDataBanner'

type Props = {
  fetchedAt: number
  hasRefreshFailed: boolean
  now: number
  onRetry: () => void
  timezone: string
}

/** Says how old the stored schedule is, when it cannot be refreshed. */
export default function StaleScheduleBanner(props: Props): ReactElement {
  const { fetchedAt, hasRefreshFailed, now, onRetry, timezone } = props
  const { t } = useTranslation('schedule')
  const date = getCalendarDate(fetchedAt, timezone)
  const timeOfDay = formatTime(fetchedAt, timezone)
  const isFromToday = date === getCalendarDate(now, timezone)
  const time = isFromToday ? timeOfDay : `${formatDate(date, 'short')}, ${timeOfDay}`

  return (
    <StaleDataBanner
      failureMessage={t('unreachable', { time })}
      hasRefreshFailed={hasRefreshFailed}
      offlineMessage={t('offline', { time })}
      onRetry={onRetry}
    />
  )
}
