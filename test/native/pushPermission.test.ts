import notifee, { AuthorizationStatus } from '@notifee/react-native'
import { Platform } from 'react-native'

import { getPermissionStatus, requestPermission } from '../../src/native/push/permission'

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'))

function setSystemStatus(platform, statusName) {
  jest.replaceProperty(Platform, 'OS', platform)
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  })
}

test.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'AUTHORIZED', 'granted'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'DENIED', 'undetermined'],
  ['android', 'AUTHORIZED', 'granted'],
])('before any prompt, %s status %s is %s', async (platform, statusName, expected) => {
  setSystemStatus(platform, statusName)

  expect(await getPermissionStatus()).toBe(expected)
})

test('a refused prompt on Android gives denied', async () => {
  setSystemStatus('android', 'DENIED')

  expect(await requestPermission()).toBe('denied')
})

test('a refused prompt is not shown again', async () => {
  setSystemStatus('android', 'DENIED')

  await requestPermission()
  await requestPermission()

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1)
})
