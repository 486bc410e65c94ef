import type { SecureStorageService } from '../../src/services'

export class FakeSecureStorage implements SecureStorageService {
  readonly items = new Map<string, string>()
  /** Set to false to make every read reject, as a locked keychain does. */
  isReadable = true

  getItem = (key: string) => {
    if (!this.isReadable) {
      return Promise.reject(new Error(`Cannot read key "${key}": isReadable is false`))
    }
    return Promise.resolve(this.items.get(key) ?? null)
  }

  setItem = (key: string, value: string) => {
    this.items.set(key, value)
    return Promise.resolve()
  }

  removeItem = (key: string) => {
    this.items.delete(key)
    return Promise.resolve()
  }
}
