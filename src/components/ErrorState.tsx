import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '../api/errors'
import useIsOnline from '../hooks/useIsOnline'
import Button from './Button'
import EmptyState from './EmptyState'

type Props = { error: unknown; onRetry: () => void }

/** Replaces content that failed to load and has no cached copy. */
export default function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  return (
    <EmptyState
      icon={isOnline ? CircleAlert : WifiOff}
      message={getErrorMessage(error)}
      title={t(isOnline ? 'errors.loadTitle' : 'errors.offlineTitle')}>
      <Button label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  )
}
