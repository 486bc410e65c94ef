import type { SecureStorageService } from '../../src/services'

export class FakeSecureStorage implements SecureStorageService {
  readonly items = new Map<string, string>()
  /** Set to false to make every read reject, as a locked keychain does. */
  isReadable = true

  getItem = async (key: string) => {
    if (!this.isReadable) {
      throw new Error(`Cannot read key "${key}": isReadable is false`)
    }
    return this.items.get(key) ?? null
  }

  setItem = async (key: string, value: string) => {
    this.items.set(key, value)
  }

  removeItem = async (key: string) => {
    this.items.delete(key)
  }
}
