import type { DevicePlatform, DeviceService } from '../../src/services'

export class FakeDevice implements DeviceService {
  platform: DevicePlatform = 'android'
  deviceId = 'fake-device'
  languageCodes = ['en']

  getDeviceId = () => Promise.resolve(this.deviceId)

  getLanguageCodes = () => this.languageCodes
}
