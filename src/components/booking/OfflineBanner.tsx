import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useIsOnline from '../../hooks/useIsOnline'
import Banner from '../Banner'

type Props = { inset?: boolean }

export default function OfflineBanner({ inset }: Props): ReactElement | null {
  const { t } = useTranslation('booking')
  return useIsOnline() ? null : <Banner icon={WifiOff} inset={inset} message={t('offline')} />
}
