import { act, screen } from '@testing-library/react-native'
import { RETRY_INTERVAL_MS } from '../../src/hooks/trainer/useRetryWhileOnline'
import { SERVER_DEADLINE_MS } from '../../src/redux/trainer/checkIn'
import { advanceTime } from '../support/clock'
import { pressControl, restartApp, setOnline, waitForIdle } from '../support/render'
import { buildError, server, withholdReply } from '../support/server'
import {
  ANA,
  BUDI,
  buildRosterClass,
  getCheckIns,
  openScanner,
  renderTrainerApp,
  serveCheckIns,
  serveTrainer,
  showCode,
  SIGN_IN,
  submitSignIn,
  TRAINER,
} from './support'

const CANCELLED_ALERT = 'Ana was not checked in: the booking was cancelled.'

let services

async function scanOffline(bookings, classes?) {
  services = await renderTrainerApp(classes)
  await openScanner()
  await setOnline(services, false)
  for (const { code } of bookings) {
    await showCode(services, code)
  }
}

async function restoreConnection() {
  await setOnline(services, true)
  await waitForIdle()
}

async function signOutWithQueue() {
  await pressControl('Close')
  await pressControl('Back')
  await pressControl('Sign out')
  await pressControl('Sign out anyway')
  await restoreConnection()
  await pressControl('Trainer sign-in')
}

function getSentCodes() {
  return getCheckIns().map(({ code }) => code)
}

test('a cached roster gives green after an offline restart', async () => {
  services = await renderTrainerApp()
  await setOnline(services, false)
  server.onPost('/auth/refresh').networkError()
  await restartApp(services)
  await openScanner()

  await showCode(services, ANA.code)

  expect(screen.getByText('Checked in: Ana, party 3')).toBeOnTheScreen()
})

describe('with a connection and a server that does not answer', () => {
  beforeEach(async () => {
    services = await renderTrainerApp()
    await openScanner()
    server.onPost('/checkins').reply(withholdReply)
    act(() => services.camera.showCode(ANA.code))
    await advanceTime(SERVER_DEADLINE_MS)
  })

  test('the cache answers at the deadline', () => {
    expect(screen.getByText('Checked in: Ana, party 3')).toBeOnTheScreen()
  })

  test('the scan is queued under the same scanId', async () => {
    await waitForIdle()

    const [first, retry] = getCheckIns()
    expect(retry).toEqual(first)
    expect(screen.getByText('1 check-in is waiting to sync.')).toBeOnTheScreen()
  })

  test('the next scan does not wait', async () => {
    act(() => services.camera.showCode(BUDI.code))
    await advanceTime()

    expect(screen.getByText('Checked in: Budi, party 1')).toBeOnTheScreen()
  })
})

test('queued scans count as checked in', async () => {
  await scanOffline([ANA])

  expect(screen.getByText('3/4 checked in')).toBeOnTheScreen()
})

test('the queue is sent in order on reconnect', async () => {
  await scanOffline([BUDI, ANA])

  await restoreConnection()

  expect(getSentCodes()).toEqual([BUDI.code, ANA.code])
})

test('a scan keeps its time across a restart', async () => {
  await scanOffline([ANA])
  server.onPost('/auth/refresh').networkError()
  jest.setSystemTime(new Date('2027-01-11T12:00:00+08:00'))
  await restartApp(services)
  serveTrainer()

  await restoreConnection()

  expect(getCheckIns()).toMatchObject([{ scannedAt: expect.stringContaining('2027-01-11T00:05') }])
})

test('a rejection names the client and does not block the queue', async () => {
  await scanOffline([ANA, BUDI])
  serveCheckIns({ [ANA.code]: 'cancelled' })

  await restoreConnection()

  expect(screen.getByText(CANCELLED_ALERT)).toBeOnTheScreen()
  expect(getSentCodes()).toEqual([ANA.code, BUDI.code])
})

test('an alert stays across a restart until it is dismissed', async () => {
  await scanOffline([ANA])
  serveCheckIns({ [ANA.code]: 'cancelled' })
  await restoreConnection()
  await restartApp(services)
  expect(screen.getByText(CANCELLED_ALERT)).toBeOnTheScreen()

  await pressControl('OK')

  expect(screen.queryByText(CANCELLED_ALERT)).toBeNull()
})

test('a class that was given to another trainer raises an alert', async () => {
  await scanOffline([ANA])
  server.onPost('/checkins').reply(404, buildError('class_not_found'))

  await restoreConnection()

  expect(screen.getByText(/Ana was not checked in: the class is no longer yours/)).toBeOnTheScreen()
})

test('a server error is retried before the next item is sent', async () => {
  await scanOffline([ANA, BUDI])
  server.onPost('/checkins').reply(503, buildError('service_unavailable'))
  await restoreConnection()
  serveCheckIns()

  await advanceTime(RETRY_INTERVAL_MS)
  await waitForIdle()

  expect(getSentCodes()).toEqual([ANA.code, ANA.code, BUDI.code])
})

test('an offline undo is sent after its check-in', async () => {
  await scanOffline([ANA])
  await pressControl('Close')
  await pressControl(/^Ana/)
  await pressControl('Undo check-in')
  server.resetHistory()

  await restoreConnection()

  const paths = server.history.post.map(({ url }) => url).filter((url) => url.includes('checkins'))
  expect(paths).toEqual(['/checkins', `/checkins/${getCheckIns()[0].scanId}/undo`])
})

describe('a booking that is newer than the cached roster', () => {
  beforeEach(() => scanOffline([BUDI, BUDI], [buildRosterClass({ bookings: [ANA] })]))

  test("is unknown offline, with the roster's time", () => {
    expect(screen.getByText(/Not in the saved roster \(Today, 08:05\)/)).toBeOnTheScreen()
  })

  test('is queued once', async () => {
    await restoreConnection()

    expect(getSentCodes()).toEqual([BUDI.code])
  })
})

test('signing out with a queue warns first', async () => {
  await scanOffline([ANA])
  await pressControl('Close')
  await pressControl('Back')

  await pressControl('Sign out')

  expect(screen.getByText(/1 check-in hasn't reached the studio/)).toBeOnTheScreen()
})

test("another trainer does not send the first trainer's queue", async () => {
  await scanOffline([ANA])
  await signOutWithQueue()
  server.onPost('/auth/login').reply(200, { ...SIGN_IN, trainer: { ...TRAINER, id: 'sari' } })

  await submitSignIn()

  expect(screen.getByRole('button', { name: /Deep Stretch/ })).toHaveTextContent(/0\/4/)
  expect(getCheckIns()).toEqual([])
})

test('the queue survives an expired sign-in', async () => {
  await scanOffline([ANA])
  server.onPost('/checkins').reply(401, buildError('invalid_token'))
  server.onPost('/auth/refresh').reply(401, buildError('invalid_token'))
  await restoreConnection()
  serveTrainer()
  server.resetHistory()

  await submitSignIn()

  expect(getSentCodes()).toEqual([ANA.code])
})
