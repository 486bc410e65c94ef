import notifee, { EventType } from '@notifee/react-native'
import { getApps } from '@react-native-firebase/app'
import * as messaging from '@react-native-firebase/messaging'
import { waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { createFirebaseTransport } from '../../src/native/push/createFirebaseTransport'
import { createPushService } from '../../src/native/push/createPushService'

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'))
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }))
jest.mock('@react-native-firebase/messaging', () => ({
  getInitialNotification: jest.fn(),
  getMessaging: jest.fn(),
  getToken: jest.fn(),
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}))

const data = { type: 'reminder', notificationId: 'notification-1', bookingId: 'booking-1' }
const message = { title: 'Deep Stretch', body: 'Starts at 09:00', data }
const remoteMessage = { notification: { title: message.title, body: message.body }, data }
const pressEvent = { type: EventType.PRESS, detail: { notification: message } }

/** Calls the listener that the adapter passed to `subscribe` as its last argument. */
function emit(subscribe, event) {
  return subscribe.mock.lastCall.at(-1)(event)
}

async function startService() {
  const service = createPushService(createFirebaseTransport())
  const onMessage = jest.fn()
  const onOpen = jest.fn()
  service.onMessage(onMessage)
  service.onOpen(onOpen)
  await service.register('token-1')
  return { service, onMessage, onOpen }
}

beforeEach(() => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }])
  messaging.getInitialNotification.mockResolvedValue(null)
  notifee.getInitialNotification.mockResolvedValue(null)
})

describe('a message', () => {
  test('in the foreground reaches onMessage', async () => {
    const { onMessage } = await startService()

    emit(messaging.onMessage, remoteMessage)

    expect(onMessage.mock.calls).toEqual([[message]])
  })

  test('in the foreground is displayed on the default channel with a press action', async () => {
    await startService()

    emit(messaging.onMessage, remoteMessage)

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...message,
      android: { channelId: 'default', pressAction: { id: 'default' } },
    })
  })

  test('delivered twice is displayed once', async () => {
    await startService()

    emit(messaging.onMessage, remoteMessage)
    emit(messaging.onMessage, remoteMessage)

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1)
  })

  test('in the background is left to the system', async () => {
    await startService()

    await emit(messaging.setBackgroundMessageHandler, remoteMessage)

    expect(notifee.displayNotification).not.toHaveBeenCalled()
  })

  test("without the server's data is ignored", async () => {
    const { onMessage } = await startService()

    emit(messaging.onMessage, { notification: { title: 'Campaign' } })

    expect(onMessage).not.toHaveBeenCalled()
  })

  test('with markup is displayed as text on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android')
    await startService()

    emit(messaging.onMessage, { notification: { title: 'Booking', body: '<b>Ana & Budi' }, data })
    platform.restore()

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe('&lt;b>Ana &amp; Budi')
  })
})

describe('a tap', () => {
  test.each([
    ['a system notification', messaging.onNotificationOpenedApp, remoteMessage],
    ['a local notification in the foreground', notifee.onForegroundEvent, pressEvent],
    ['a local notification in the background', notifee.onBackgroundEvent, pressEvent],
  ])('on %s reaches onOpen', async (_name, subscribe, event) => {
    const { onOpen } = await startService()

    await emit(subscribe, event)

    expect(onOpen.mock.calls).toEqual([[message]])
  })

  test.each([
    ['a system notification', messaging.getInitialNotification, remoteMessage],
    ['a local notification', notifee.getInitialNotification, { notification: message }],
  ])('on %s that launched the app reaches onOpen', async (_name, getInitial, notification) => {
    getInitial.mockResolvedValue(notification)

    const { onOpen } = await startService()

    await waitFor(() => expect(onOpen.mock.calls).toEqual([[message]]))
  })

  test('before the app subscribes reaches the first listener', async () => {
    const service = createPushService(createFirebaseTransport())
    const onOpen = jest.fn()

    await emit(notifee.onBackgroundEvent, pressEvent)
    service.onOpen(onOpen)

    expect(onOpen.mock.calls).toEqual([[message]])
  })

  test('reported by both libraries reaches onOpen once', async () => {
    const { onOpen } = await startService()

    emit(messaging.onNotificationOpenedApp, remoteMessage)
    emit(notifee.onForegroundEvent, pressEvent)

    expect(onOpen).toHaveBeenCalledTimes(1)
  })
})

test('a dismissed notification does not reach onOpen', async () => {
  const { onOpen } = await startService()

  emit(notifee.onForegroundEvent, { ...pressEvent, type: EventType.DISMISSED })

  expect(onOpen).not.toHaveBeenCalled()
})

test('register creates the default Android channel', async () => {
  await startService()

  expect(notifee.createChannel.mock.lastCall[0].id).toBe('default')
})

test('a build without Firebase configuration has no token', async () => {
  getApps.mockReturnValue([])

  const { service } = await startService()

  expect(await service.getToken()).toBeNull()
  expect(messaging.getMessaging).not.toHaveBeenCalled()
})
