import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'

import type { SecureStorageService } from '../services'

export const secureStorage: SecureStorageService = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key })
    return credentials ? credentials.password : null
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Like the app's other data, a secret is not restored from a backup to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (!result) {
      throw new Error(`The keychain did not store the value of key "${key}"`)
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key })
  },
}
