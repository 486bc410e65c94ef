import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { REFRESH_TOKEN_KEY } from '../../src/api/TrainerTokenStore'
import { fillField, pressControl, renderApp, restartApp, setOnline } from '../support/render'
import { buildError, getRequests, server } from '../support/server'
import { serveTrainer, submitSignIn, TRAINER } from './support'

let services

beforeEach(async () => {
  serveTrainer()
  services = (await renderApp()).services
  await pressControl('Trainer sign-in')
})

test('correct credentials open the roster', async () => {
  await submitSignIn()

  expect(screen.getByText('Deep Stretch')).toBeOnTheScreen()
})

test('the email is sent trimmed and in lower case', async () => {
  await submitSignIn(' Made@Example.com ')

  expect(getRequests('post', '/auth/login')[0].body.email).toBe(TRAINER.email)
})

test('the refresh token is stored only in the keychain', async () => {
  await submitSignIn()

  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys())
  expect(services.secureStorage.items.get(REFRESH_TOKEN_KEY)).toBe('refresh')
  expect(JSON.stringify(stored)).not.toMatch(/refresh|access/)
})

test.each([
  [401, 'wrong_credentials', 'Wrong credentials'],
  [403, 'account_disabled', 'Account disabled'],
  [429, 'rate_limited', 'Too many tries. Wait a moment and try again.'],
])('status %i shows its message', async (status, code, message) => {
  server.onPost('/auth/login').reply(status, buildError(code))

  await submitSignIn()

  expect(screen.getByRole('alert')).toHaveTextContent(message)
})

test('an unreachable server shows a retry message and keeps the email', async () => {
  server.onPost('/auth/login').networkError()

  await submitSignIn()

  expect(screen.getByRole('alert')).toHaveTextContent(/try again/)
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TRAINER.email)
})

test('an empty password is refused without a request', async () => {
  await fillField('Email', TRAINER.email)
  await pressControl('Sign in')

  expect(screen.getByText('Enter your password')).toBeOnTheScreen()
  expect(getRequests('post', '/auth/login')).toEqual([])
})

test('the password can be shown', async () => {
  await pressControl('Show password')

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
})

test('the trainer stays signed in across an offline restart', async () => {
  await submitSignIn()
  await setOnline(services, false)
  server.onPost('/auth/refresh').networkError()

  await restartApp(services)

  expect(screen.getByText('Deep Stretch')).toBeOnTheScreen()
})

test('a password reset is requested for the typed email', async () => {
  server.onPost('/auth/password-reset').reply(204)
  await fillField('Email', TRAINER.email)

  await pressControl('Forgot password?')
  await pressControl('Send link')

  expect(getRequests('post', '/auth/password-reset')[0].body).toEqual({ email: TRAINER.email })
  expect(screen.getByText('Check your email')).toBeOnTheScreen()
})

test('a failed reset request says so', async () => {
  server.onPost('/auth/password-reset').networkError()
  await fillField('Email', TRAINER.email)

  await pressControl('Forgot password?')
  await pressControl('Send link')

  expect(screen.getByRole('alert')).toHaveTextContent(/can't reach the studio/)
})
