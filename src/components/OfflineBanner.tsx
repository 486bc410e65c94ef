import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import useIsOnline from '../hooks/useIsOnline'
import Banner from './Banner'

type Props = { inset?: boolean; message: string }

/** Shows `message` while the phone is offline. */
export default function OfflineBanner({ inset, message }: Props): ReactElement | null {
  return useIsOnline() ? null : <Banner icon={WifiOff} inset={inset} message={message} />
}
