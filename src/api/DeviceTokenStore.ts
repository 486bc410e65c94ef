import type { AxiosInstance } from 'axios'
import { getLanguage, type Language } from '../global/i18n'
import type { Services } from '../services'
import { SecureStorageError } from './errors'
import type { DeviceRequest, DeviceResponse } from './generated'

export const DEVICE_TOKEN_KEY = 'deviceToken'

/** Keeps the device token in the keychain, and registers the device when there is none. */
export class DeviceTokenStore {
  private token: Promise<string> | undefined
  private removal: Promise<void> | undefined

  constructor(
    private readonly http: AxiosInstance,
    private readonly services: Services,
    private readonly onRegistered: (language: Language) => void,
  ) {}

  /** Concurrent calls share one keychain read and one registration. A failure is not cached. */
  getToken(): Promise<string> {
    this.token ??= this.loadToken().catch((error: unknown) => {
      this.token = undefined
      throw error
    })
    return this.token
  }

  /** Removes `rejectedToken`. Resolves to false if another request has already replaced it. */
  async discardToken(rejectedToken: string): Promise<boolean> {
    const current = this.token
    if ((await current) !== rejectedToken || current !== this.token) {
      return false
    }
    this.token = undefined
    this.removal = this.services.secureStorage.removeItem(DEVICE_TOKEN_KEY)
    await this.removal
    return true
  }

  private async loadToken(): Promise<string> {
    // A read during the removal could return the rejected token.
    await Promise.allSettled([this.removal])
    const stored = await this.services.secureStorage.getItem(DEVICE_TOKEN_KEY).catch(() => {
      throw new SecureStorageError(`Cannot read key "${DEVICE_TOKEN_KEY}" from secure storage`)
    })
    return stored ?? this.registerDevice()
  }

  private async registerDevice(): Promise<string> {
    const { device, secureStorage } = this.services
    const language = getLanguage()
    const request: DeviceRequest = {
      deviceId: await device.getDeviceId(),
      language,
      platform: device.platform,
    }
    const { data } = await this.http.post<DeviceResponse>('/devices', request)
    await secureStorage.setItem(DEVICE_TOKEN_KEY, data.deviceToken).catch(() => {
      throw new SecureStorageError(`Cannot write key "${DEVICE_TOKEN_KEY}" to secure storage`)
    })
    this.onRegistered(language)
    return data.deviceToken
  }
}
