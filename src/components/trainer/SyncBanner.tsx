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

/** Says what is waiting to sync, or how old the roster is when it cannot be refreshed. */
export default function SyncBanner(): ReactElement | null {
  const { t } = useTranslation(['trainer', 'common'])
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
  if (rosterTime === null || (isOnline && error === undefined)) {
    return null
  }
  const problem = t(isOnline ? 'sync.unreachable' : 'sync.offline')
  const age = timezone && t('sync.rosterTime', { time: formatMoment(rosterTime, timezone, now) })
  const retry = { label: t('common:actions.retry'), onPress: () => void refetch() }
  return (
    <Banner
      action={isOnline ? retry : undefined}
      icon={WifiOff}
      message={age ? `${problem} ${age}` : problem}
    />
  )
}
