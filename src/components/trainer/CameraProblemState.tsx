import CameraOff from 'lucide-react-native/icons/camera-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '../../global/toast'
import type { CameraProblem } from '../../hooks/trainer/useCameraAccess'
import { useServices } from '../../services'
import Button from '../Button'
import EmptyState from '../EmptyState'

type Props = { onRetry: () => void; onUseRoster: () => void; problem: CameraProblem }

export default function CameraProblemState({ onRetry, onUseRoster, problem }: Props): ReactElement {
  const { t } = useTranslation(['trainer', 'common'])
  const { linking } = useServices()

  function openSettings(): void {
    linking.openSettings().catch(() => showToast('error', t('common:errors.unknown')))
  }

  return (
    <EmptyState
      icon={CameraOff}
      message={t(`scanner.${problem}.message`)}
      title={t(`scanner.${problem}.title`)}>
      {problem === 'failed' ? (
        <Button label={t('common:actions.retry')} onPress={onRetry} />
      ) : (
        <Button label={t('scanner.openSettings')} onPress={openSettings} />
      )}
      <Button label={t('scanner.useRoster')} onPress={onUseRoster} variant="text" />
    </EmptyState>
  )
}
