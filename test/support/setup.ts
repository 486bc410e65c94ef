import AsyncStorage from '@react-native-async-storage/async-storage'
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

beforeEach(async () => {
  discardTimers()
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'], now: new Date(NOW) })
  jest.clearAllMocks()
  installFakeWebSocket()
  resetServer()
  await AsyncStorage.clear()
  await i18n.changeLanguage('en')
})
