import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatMoment } from '../../global/rosterText'
import useRosterQuery from '../../hooks/trainer/useRosterQuery'
import useIsOnline from '../../hooks/useIsOnline'
import useNow from '../../hooks/useNow'
import { useAppSelector } from '../../redux/hooks'
import { selectClasses, selectQueue, selectRosterTime } from '../../redux/trainer/selectors'
import Banner from '../Banner'
import StaleDataBanner from '../StaleDataBanner'

/** Says what is waiting to sync, or how old the roster is when it cannot be refreshed. */
export default function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('trainer')
  const isOnline = useIsOnline()
  const now = useNow()
  const { error, refetch } = useRosterQuery()
  const count = useAppSelector(selectQueue).length
  const rosterTime = useAppSelector(selectRosterTime)
  const timezone = useAppSelector((state) => selectClasses(state)?.[0]?.studio.timezone)

  if (count > 0) {
    const message = t(isOnline ? 'sync.queue' : 'sync.offlineQueue', { count })
    return <Banner icon={isOnline ? RefreshCw : WifiOff} message={message} />
  }
  if (rosterTime === null) {
    return null
  }
  const age = timezone && t('sync.rosterTime', { time: formatMoment(rosterTime, timezone, now) })
  const appendAge = (problem: string): string => (age ? `${problem} ${age}` : problem)
  return (
    <StaleDataBanner
      failureMessage={appendAge(t('sync.unreachable'))}
      hasRefreshFailed={error !== undefined}
      offlineMessage={appendAge(t('sync.offline'))}
      onRetry={() => void refetch()}
    />
  )
}
