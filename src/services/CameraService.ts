import type { ComponentType } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import type { PermissionStatus } from './types'

export type ScannerProps = {
  /** The camera runs, and `onCode` is called, only while this is true. */
  isActive: boolean
  /** Ignored when the camera has no torch. */
  torch: boolean
  /** Called for every frame that contains a QR code, so repeatedly while one stays in view. */
  onCode: (code: string) => void
  /** Called when the camera cannot start or stops working. */
  onError?: (error: Error) => void
  style?: StyleProp<ViewStyle>
}

export type CameraService = {
  getPermissionStatus(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
  /** Resolves to null when the phone has no back camera. */
  getBackCamera(): Promise<{ hasTorch: boolean } | null>
  /** The camera's live view. Render it only when the permission is granted. */
  Scanner: ComponentType<ScannerProps>
}
