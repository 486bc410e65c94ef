export type DevicePlatform = 'ios' | 'android'

export type DeviceService = {
  platform: DevicePlatform
  getDeviceId(): Promise<string>
  /** Returns the ISO 639-1 codes of the phone's languages, most preferred first. */
  getLanguageCodes(): string[]
}
