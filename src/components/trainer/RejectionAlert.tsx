import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { rejectionDismissed } from '../../redux/trainer/queue'
import { selectRejections } from '../../redux/trainer/selectors'
import { useServices } from '../../services'
import Banner from '../Banner'

/** The oldest refusal of a queued item. It stays until dismissed, and never blocks the scanner. */
export default function RejectionAlert(): ReactElement | null {
  const { t } = useTranslation('trainer')
  const dispatch = useAppDispatch()
  const { haptics } = useServices()
  const isFocused = useIsFocused()
  const [first, ...others] = useAppSelector(selectRejections)
  const rejection = isFocused ? first : undefined
  const message = rejection && t(`rejections.${rejection.reason}`, { name: rejection.clientName })

  useEffect(() => {
    if (message) {
      haptics.trigger('warning')
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [haptics, message])

  if (!rejection || !message) {
    return null
  }
  const label = others.length > 0 ? t('sync.next', { remaining: others.length }) : t('sync.dismiss')
  const onPress = (): void => void dispatch(rejectionDismissed(rejection.id))
  return <Banner action={{ label, onPress }} message={message} tone="danger" />
}
