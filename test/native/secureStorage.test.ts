import { getGenericPassword, setGenericPassword } from 'react-native-keychain'

import { secureStorage } from '../../src/native/secureStorage'

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}))

test('each key is read from its own keychain entry', async () => {
  getGenericPassword.mockImplementation(async ({ service }) => ({ password: `${service} value` }))

  expect(await secureStorage.getItem('deviceToken')).toBe('deviceToken value')
})

test('a missing entry is null', async () => {
  getGenericPassword.mockResolvedValue(false)

  expect(await secureStorage.getItem('deviceToken')).toBeNull()
})

test('a read error rejects instead of looking empty', async () => {
  getGenericPassword.mockRejectedValue(new Error('The keychain is locked'))

  await expect(secureStorage.getItem('deviceToken')).rejects.toThrow('locked')
})

test('a write that the keychain refuses rejects', async () => {
  setGenericPassword.mockResolvedValue(false)

  await expect(secureStorage.setItem('deviceToken', 'secret')).rejects.toThrow('deviceToken')
})
