import { VisionCamera } from 'react-native-vision-camera'

import type { CameraService } from '../../services'
import Scanner from './Scanner'

const PERMISSION_STATUSES = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
} as const

export const camera: CameraService = {
  getPermissionStatus: () =>
    Promise.resolve(PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus]),

  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',

  async getBackCamera() {
    const deviceFactory = await VisionCamera.createDeviceFactory()
    const device = deviceFactory.getDefaultCamera('back')
    return device ? { hasTorch: device.hasTorch } : null
  },

  Scanner,
}
