import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { requestPushPermission, usePushPermission } from '../../api/pushPermissionApi'
import { showToast } from '../../global/toast'
import { useAppDispatch } from '../../redux/hooks'
import { useServices } from '../../services'
import Banner from '../Banner'

/** Says that no reminder will come, until notifications are permitted. */
export default function NotificationHint(): ReactElement | null {
  const { t } = useTranslation('push')
  const dispatch = useAppDispatch()
  const { linking } = useServices()
  const permission = usePushPermission()

  if (permission === undefined || permission === 'granted') {
    return null
  }

  function handlePress(): void {
    if (permission === 'denied') {
      linking.openSettings().catch(() => showToast('error', t('hint.settingsFailed')))
    } else {
      void dispatch(requestPushPermission())
    }
  }

  return (
    <Banner
      action={{ label: t('hint.action'), onPress: handlePress }}
      icon={BellOff}
      inset
      message={t('hint.message')}
    />
  )
}
