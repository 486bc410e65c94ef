import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useIsOnline from '../../hooks/useIsOnline'
import Banner from '../Banner'

type Props = { hasFailed: boolean; onRetry: () => void }

/** Says that the stored messages on screen may be out of date. */
export default function SyncBanner({ hasFailed, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation(['inbox', 'common'])
  const isOnline = useIsOnline()
  if (!isOnline) {
    return <Banner icon={WifiOff} message={t('offline')} />
  }
  const action = { label: t('common:actions.retry'), onPress: onRetry }
  return hasFailed ? <Banner action={action} message={t('syncFailed')} /> : null
}
