/** Secrets in the iOS keychain or under the Android keystore. */
export type SecureStorageService = {
  /** Resolves to null only when `key` has no value. Rejects when the storage cannot be read. */
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}
