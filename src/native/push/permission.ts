import notifee, { AuthorizationStatus } from '@notifee/react-native'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'

import type { PermissionStatus } from '../../services'

const REQUESTED_KEY = 'push:permissionRequested'

export async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined'
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return 'granted'
  }
  // Android reports DENIED before its first prompt too.
  const canPrompt = Platform.OS === 'android' && !(await AsyncStorage.getItem(REQUESTED_KEY))
  return canPrompt ? 'undetermined' : 'denied'
}

export async function requestPermission(): Promise<PermissionStatus> {
  if ((await getPermissionStatus()) === 'undetermined') {
    await notifee.requestPermission()
    await AsyncStorage.setItem(REQUESTED_KEY, 'true')
  }
  return getPermissionStatus()
}
