import { Platform } from 'react-native'
import { getUniqueId } from 'react-native-device-info'
import { getLocales } from 'react-native-localize'

import type { DeviceService } from '../services'

export const device: DeviceService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getDeviceId: getUniqueId,
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
}
