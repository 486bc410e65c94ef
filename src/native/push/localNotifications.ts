import notifee, { AndroidImportance, type Event, EventType } from '@notifee/react-native'
import { Platform } from 'react-native'

import { colors } from '../../global/theme'
import type { PushMessage } from '../../services'
import { toPushMessage } from './toPushMessage'

/** The server and firebase.json name the same channel. */
const CHANNEL_ID = 'default'

export async function createChannel() {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Lentur',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  })
}

export async function displayMessage({ title, body, data }: PushMessage) {
  await notifee.displayNotification({
    id: data.notificationId,
    title: escapeOnAndroid(title),
    body: escapeOnAndroid(body),
    data: data as Record<string, string>,
    android: {
      channelId: CHANNEL_ID,
      color: colors.accent,
      smallIcon: 'ic_notification',
      // Without `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  })
}

/** Reports taps on the notifications of `displayMessage` for the life of the process. */
export function listenForTaps(listener: (message: PushMessage | null) => void) {
  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      listener(toPushMessage(detail.notification))
    }
  }
  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent((event) => {
    handleEvent(event)
    return Promise.resolve()
  })
}

/** Resolves to the notification of `displayMessage` whose tap launched the app. */
export async function getLaunchMessage() {
  const initialNotification = await notifee.getInitialNotification()
  return initialNotification ? toPushMessage(initialNotification.notification) : null
}

/** Notifee renders Android text as HTML, and a push can contain a client's name or message. */
function escapeOnAndroid(text: string) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text
}
