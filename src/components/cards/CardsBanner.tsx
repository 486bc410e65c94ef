import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useIsOnline from '../../hooks/useIsOnline'
import Banner from '../Banner'

type Props = { hasRefreshFailed: boolean; offlineMessage: string; onRetry: () => void }

/** Says why the stored packages or cards may be out of date. */
export default function CardsBanner(props: Props): ReactElement | null {
  const { t } = useTranslation(['cards', 'common'])
  const isOnline = useIsOnline()
  if (!isOnline) {
    return <Banner icon={WifiOff} message={props.offlineMessage} />
  }
  return props.hasRefreshFailed ? (
    <Banner
      action={{ label: t('common:actions.retry'), onPress: props.onRetry }}
      message={t('refreshFailed')}
    />
  ) : null
}
