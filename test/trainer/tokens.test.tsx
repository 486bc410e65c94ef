import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../../dev/fakes'
import { api } from '../../src/api/generated'
import { REFRESH_TOKEN_KEY } from '../../src/api/TrainerTokenStore'
import { RETRY_INTERVAL_MS } from '../../src/hooks/trainer/useRetryWhileOnline'
import { signIn } from '../../src/redux/trainer/signIn'
import { advanceTime } from '../support/clock'
import {
  createTestStore,
  pressControl,
  restartApp,
  setOnline,
  waitForIdle,
} from '../support/render'
import { buildError, getRequests, server } from '../support/server'
import { renderTrainerApp, serveTrainer, SIGN_IN, submitSignIn, TRAINER } from './support'

async function readStorage() {
  return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()))
}

function getLogoutTokens() {
  return getRequests('post', '/auth/logout').map(({ headers }) => headers.Authorization)
}

test('concurrent 401s cause one refresh', async () => {
  serveTrainer()
  const { store } = await createTestStore()
  await store.dispatch(signIn({ email: TRAINER.email, password: 'a password' }))
  server.onPost('/auth/refresh').reply(200, { ...SIGN_IN, accessToken: 'renewed' })
  server
    .onPost(/^\/checkins\/.+\/undo$/)
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer renewed' ? [204] : [401, buildError('invalid_token')],
    )

  const results = await Promise.all(
    ['a', 'b', 'c'].map((scanId) => store.dispatch(api.endpoints.undoCheckIn.initiate({ scanId }))),
  )

  expect(results.map(({ error }) => error)).toEqual([undefined, undefined, undefined])
  expect(getRequests('post', '/auth/refresh')).toHaveLength(1)
})

test('a revoked refresh token leads to sign-in with the email filled in', async () => {
  const services = await renderTrainerApp()
  server.onPost('/auth/refresh').reply(401, buildError('invalid_token'))

  await restartApp(services)
  await waitForIdle()

  expect(screen.getByRole('alert')).toHaveTextContent(/You were signed out/)
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TRAINER.email)
})

test('a disabled account erases the cached roster and says why', async () => {
  const services = await renderTrainerApp()
  server.onGet('/trainer/roster').reply(403, buildError('account_disabled'))

  await restartApp(services)
  await waitForIdle()

  expect(screen.getByRole('alert')).toHaveTextContent('Account disabled')
  expect(await readStorage()).not.toContain('Budi')
})

describe('after a forced sign-out', () => {
  async function renderDisabledTrainer() {
    const services = await renderTrainerApp()
    server.onGet('/trainer/roster').reply(403, buildError('account_disabled'))
    await restartApp(services)
    await waitForIdle()
    return services
  }

  test('a restart keeps the explanation', async () => {
    const services = await renderDisabledTrainer()

    await restartApp(services)
    await waitForIdle()

    expect(screen.getByRole('alert')).toHaveTextContent('Account disabled')
  })

  test('an explanation that was left does not return', async () => {
    const services = await renderDisabledTrainer()
    await pressControl('Back')

    await restartApp(services)
    await waitForIdle()

    expect(screen.queryByText('Account disabled')).toBeNull()
  })
})

test('a failed refresh keeps the trainer signed in', async () => {
  const services = await renderTrainerApp()
  server.onPost('/auth/refresh').reply(503, buildError('service_unavailable'))

  await restartApp(services)

  expect(screen.getByText('Deep Stretch')).toBeOnTheScreen()
})

test('a locked keychain keeps the trainer signed in', async () => {
  const services = createFakeServices()
  services.secureStorage.isReadable = false

  await renderTrainerApp(undefined, services)

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen()
})

test('signing out erases the cached roster', async () => {
  await renderTrainerApp()
  expect(await readStorage()).toContain('Budi')

  await pressControl('Sign out')

  expect(await readStorage()).not.toContain('Budi')
})

test('signing out revokes and removes the refresh token', async () => {
  const services = await renderTrainerApp()

  await pressControl('Sign out')

  expect(getLogoutTokens()).toEqual(['Bearer refresh'])
  expect(services.secureStorage.items.has(REFRESH_TOKEN_KEY)).toBe(false)
})

test('an offline sign-out reaches the server on reconnect, after a restart too', async () => {
  const services = await renderTrainerApp()
  await setOnline(services, false)
  await pressControl('Sign out')
  server.onPost('/auth/logout').networkError()
  await restartApp(services)
  server.onPost('/auth/logout').reply(204)
  server.resetHistory()

  await setOnline(services, true)

  expect(getLogoutTokens()).toEqual(['Bearer refresh'])
})

test('a pending logout does not revoke the next sign-in', async () => {
  const services = await renderTrainerApp()
  server.onPost('/auth/logout').networkError()
  server.onPost('/auth/login').reply(200, { ...SIGN_IN, refreshToken: 'second' })
  await pressControl('Sign out')
  await pressControl('Trainer sign-in')
  await submitSignIn()

  server.onPost('/auth/logout').reply(204)
  await advanceTime(RETRY_INTERVAL_MS)

  expect(services.secureStorage.items.get(REFRESH_TOKEN_KEY)).toBe('second')
})
