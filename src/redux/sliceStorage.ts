import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Storage } from 'redux-persist'

const unreadKeys = new Set<string>()

/**
 * After a read error, redux-persist starts from the initial state and stores it. This storage
 * skips the writes to such a key, so that the next launch can still read the earlier value.
 */
export const sliceStorage: Storage = {
  async getItem(key: string) {
    unreadKeys.add(key)
    const value = await AsyncStorage.getItem(key)
    unreadKeys.delete(key)
    return value
  },

  async setItem(key: string, value: string) {
    if (!unreadKeys.has(key)) {
      await AsyncStorage.setItem(key, value)
    }
  },

  removeItem: (key: string) => AsyncStorage.removeItem(key),
}
