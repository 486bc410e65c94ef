import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform, ReactNativeVersion } from 'react-native'
import i18n from '../../src/global/i18n'
import { discardTimers, NOW } from './clock'
import { installFakeWebSocket } from './FakeWebSocket'
import { resetServer } from './server'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// The preset reports version 1000.0, for which React Navigation calls a deprecated API.
const { major, minor } = ReactNativeVersion
Object.assign(Platform.constants.reactNativeVersion, { major, minor })

beforeEach(async () => {
  discardTimers()
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'], now: new Date(NOW) })
  jest.clearAllMocks()
  installFakeWebSocket()
  resetServer()
  await AsyncStorage.clear()
  await i18n.changeLanguage('en')
})
