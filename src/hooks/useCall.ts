import { useTranslation } from 'react-i18next'
import { formatPhone } from '../global/phone'
import { showToast } from '../global/toast'
import { useServices } from '../services'

/** Returns a function that opens the dialer, or shows the number on a device without one. */
export default function useCall(): (phone: string) => void {
  const { t } = useTranslation()
  const { linking } = useServices()
  return (phone) => {
    linking.openDialer(phone).catch(() => {
      showToast('error', t('errors.noDialer', { phone: formatPhone(phone) }))
    })
  }
}
