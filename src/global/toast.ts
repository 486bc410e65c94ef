import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

export type ToastType = 'error' | 'info' | 'success'

/** Shows `message` for a few seconds and announces it to screen readers. */
export function showToast(type: ToastType, message: string, onPress?: () => void): void {
  Toast.show({
    onPress: () => {
      Toast.hide()
      onPress?.()
    },
    text1: message,
    type,
  })
  AccessibilityInfo.announceForAccessibility(message)
}
