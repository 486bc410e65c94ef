import type { SecureStorageService } from '../../../src/services'

const KEYCHAIN_PREFIX = 'preview:keychain:'

export function readJson<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null
}

export function writeJson(key: string, value: unknown) {
  localStorage.setItem(key, JSON.stringify(value))
}

export const secureStorage: SecureStorageService = {
  getItem: (key) => Promise.resolve(localStorage.getItem(KEYCHAIN_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(KEYCHAIN_PREFIX + key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(KEYCHAIN_PREFIX + key)),
}
