import { getApps } from '@react-native-firebase/app'
import {
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  type RemoteMessage,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging'

import type { PushMessage } from '../../services'
import type { PushTransport } from './PushTransport'
import { toPushMessage } from './toPushMessage'

/** Returns null when the build has no Firebase configuration file. */
export function createFirebaseTransport(): PushTransport | null {
  if (getApps().length === 0) {
    return null
  }
  const messaging = getMessaging()

  // The system has already displayed a background message. Displaying it here would repeat it.
  setBackgroundMessageHandler(messaging, () => Promise.resolve())

  return {
    getToken: () => getToken(messaging),
    onTokenRefresh: (listener) => onTokenRefresh(messaging, listener),
    onMessage: (_token, listener) => onMessage(messaging, adaptListener(listener)),
    onOpen: (listener) => onNotificationOpenedApp(messaging, adaptListener(listener)),
    async getLaunchMessage() {
      const remoteMessage = await getInitialNotification(messaging)
      return remoteMessage && convertMessage(remoteMessage)
    },
  }
}

function convertMessage({ notification, data }: RemoteMessage) {
  return toPushMessage({ ...notification, data })
}

function adaptListener(listener: (message: PushMessage) => void) {
  return (remoteMessage: RemoteMessage) => {
    const message = convertMessage(remoteMessage)
    if (message) {
      listener(message)
    }
  }
}
