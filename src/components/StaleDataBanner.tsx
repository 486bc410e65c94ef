import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useIsOnline from '../hooks/useIsOnline'
import Banner from './Banner'
import OfflineBanner from './OfflineBanner'

type Props = {
  failureMessage: string
  hasRefreshFailed: boolean
  offlineMessage: string
  onRetry: () => void
}

/** Says why the stored data on screen may be out of date. */
export default function StaleDataBanner(props: Props): ReactElement {
  const { failureMessage, hasRefreshFailed, offlineMessage, onRetry } = props
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (isOnline && hasRefreshFailed) {
    const action = { label: t('actions.retry'), onPress: onRetry }
    return <Banner action={action} icon={CloudOff} message={failureMessage} />
  }
  return <OfflineBanner message={offlineMessage} />
}
