import { act } from '@testing-library/react-native'
import { RETRY_DELAY_MS } from '../../src/hooks/push/usePushTokenSync'
import { advanceTime } from '../support/clock'
import { pressControl, renderApp, setAppState, setOnline, waitForIdle } from '../support/render'
import { buildError, getRequests, server } from '../support/server'
import { createServices, signInAsTrainer } from './support'

const DEVICE_PATH = '/devices/current/push-token'
const TRAINER_PATH = '/trainer/push-token'
const TOKEN = 'fake-push-token'

const getSentTokens = (path = DEVICE_PATH) => getRequests('put', path).map(({ body }) => body.token)

async function launchApp(services = createServices('granted')) {
  await renderApp({ services })
  await waitForIdle()
  return services
}

beforeEach(() => {
  for (const path of [DEVICE_PATH, TRAINER_PATH]) {
    server.onPut(path).reply(204)
    server.onDelete(path).reply(204)
  }
})

test('gives the token to the push service and to the server', async () => {
  const services = await launchApp()

  expect(services.push.registeredToken).toBe(TOKEN)
  expect(getSentTokens()).toContain(TOKEN)
})

test('sends no token before the permission is granted', async () => {
  await launchApp(createServices('undetermined'))

  expect(getSentTokens()).toEqual([])
})

test('sends nothing in a build without push configuration', async () => {
  const services = createServices('granted')
  services.push.token = null

  await launchApp(services)

  expect(getSentTokens()).toEqual([])
})

test('does not send an acknowledged token again', async () => {
  await launchApp()
  server.resetHistory()

  await setAppState('background')
  await setAppState('active')
  await advanceTime(RETRY_DELAY_MS)

  expect(getSentTokens()).toEqual([])
})

test('sends a refreshed token', async () => {
  const services = await launchApp()

  act(() => services.push.refreshToken('refreshed'))
  await waitForIdle()

  expect(getSentTokens().at(-1)).toBe('refreshed')
})

test('repeats a failed request', async () => {
  server.onPut(DEVICE_PATH).reply(503, buildError('service_unavailable'))
  await launchApp()
  server.resetHistory()

  await advanceTime(RETRY_DELAY_MS)

  expect(getSentTokens()).toEqual([TOKEN])
})

test('fetches the token again once the phone is back online', async () => {
  const services = createServices('granted')
  const getToken = jest.spyOn(services.push, 'getToken').mockRejectedValue(new Error('offline'))
  await launchApp(services)
  await setOnline(services, false)
  getToken.mockRestore()

  await setOnline(services, true)
  await waitForIdle()

  expect(getSentTokens()).toEqual([TOKEN])
})

test('removes the token when the permission is revoked', async () => {
  const services = await launchApp()

  await setAppState('background')
  services.push.permission.status = 'denied'
  await setAppState('active')
  await waitForIdle()

  expect(getRequests('delete', DEVICE_PATH)).toHaveLength(1)
})

test('sends the token for each sign-in of a trainer', async () => {
  await launchApp()

  await signInAsTrainer()
  await pressControl('Sign out')
  await signInAsTrainer()

  expect(getSentTokens(TRAINER_PATH)).toEqual([TOKEN, TOKEN])
})
