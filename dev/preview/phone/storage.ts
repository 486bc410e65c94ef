import type { PushMessage, SecureStorageService } from '../../../src/services'
import type { PhoneSettings } from '../settings'

/** What the simulated phone keeps across restarts. */
type Items = {
  deviceId: string
  lastPushId: number
  launchPush: PushMessage
  settings: PhoneSettings
  [key: `keychain:${string}`]: string
}

export function readItem<Key extends keyof Items>(key: Key) {
  return JSON.parse(localStorage.getItem(`preview:${key}`) ?? 'null') as Items[Key] | null
}

export function writeItem<Key extends keyof Items>(key: Key, value: Items[Key] | null) {
  localStorage.setItem(`preview:${key}`, JSON.stringify(value))
}

export const secureStorage: SecureStorageService = {
  getItem: (key) => Promise.resolve(readItem(`keychain:${key}`)),

  setItem(key, value) {
    writeItem(`keychain:${key}`, value)
    return Promise.resolve()
  },

  removeItem(key) {
    writeItem(`keychain:${key}`, null)
    return Promise.resolve()
  },
}
