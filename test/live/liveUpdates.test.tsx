import { act, screen } from '@testing-library/react-native'
import { POLL_INTERVAL_MS, IDLE_TIMEOUT_MS } from '../../src/api/live/connection'
import { buildBooking, buildSession, CANGGU, KEMANG } from '../support/builders'
import { advanceTime } from '../support/clock'
import { FakeWebSocket } from '../support/FakeWebSocket'
import {
  navigateTo,
  pressControl,
  renderApp,
  setAppState,
  setOnline,
  waitForIdle,
} from '../support/render'
import {
  buildError,
  DEVICE_TOKEN,
  getRequests,
  serveBookings,
  server,
  serveSessions,
} from '../support/server'
import { signInAsTrainer } from '../push/support'
import { SIGN_IN } from '../trainer/support'

const CLOSED = 3
const TODAY = { day: '2027-01-11', studioId: CANGGU.id, topic: 'schedule' }

const getSocket = () => FakeWebSocket.instances.at(-1)

async function emitSocketEvents(action) {
  act(() => action(getSocket()))
  await waitForIdle()
}

const acceptConnection = () =>
  emitSocketEvents((socket) => {
    socket.emitOpen()
    socket.emitMessage({ changes: [], type: 'ready' })
  })

const sendChange = (change) =>
  emitSocketEvents((socket) =>
    socket.emitMessage({ changes: [{ day: null, studioId: null, ...change }], type: 'changes' }),
  )

const takeSpots = () => serveSessions([buildSession({ spotsLeft: 2 })])

let services

beforeEach(async () => {
  serveSessions([buildSession()])
  serveBookings([buildBooking()])
  services = (await renderApp()).services
  await acceptConnection()
})

test('sends the device token in the first message, not in the URL', () => {
  expect(getSocket().url).toBe('ws://api.test/live')
  expect(getSocket().sentMessages).toEqual([{ deviceToken: DEVICE_TOKEN }])
})

test('updates the spot count of the changed day', async () => {
  takeSpots()

  await sendChange(TODAY)

  expect(screen.getByText('2 spots')).toBeOnTheScreen()
})

test('updates the spot count on an open class', async () => {
  await navigateTo('ClassDetail', { sessionId: buildSession().id })
  takeSpots()

  await sendChange(TODAY)

  expect(screen.getByText('2 spots')).toBeOnTheScreen()
})

test.each([
  ['another day', { ...TODAY, day: '2027-01-12' }],
  ['another studio', { ...TODAY, studioId: KEMANG.id }],
  ['a topic of a newer server', { topic: 'weather' }],
])('does not refetch the schedule for %s', async (_name, change) => {
  server.resetHistory()

  await sendChange(change)

  expect(getRequests('get', '/sessions')).toEqual([])
})

test('shows a check-in on the open ticket', async () => {
  await navigateTo('Ticket', { bookingId: buildBooking().id })
  serveBookings([buildBooking({ status: 'checked_in' })])

  await sendChange({ topic: 'bookings' })

  expect(screen.getByText('Checked in')).toBeOnTheScreen()
})

test('does not poll while connected', async () => {
  server.resetHistory()

  await advanceTime(2 * POLL_INTERVAL_MS)

  expect(getRequests('get', '/bookings')).toEqual([])
})

test('polls while disconnected', async () => {
  await emitSocketEvents((socket) => socket.emitClose(1013))
  takeSpots()

  await advanceTime(POLL_INTERVAL_MS)

  expect(screen.getByText('2 spots')).toBeOnTheScreen()
})

test('refetches after a reconnection', async () => {
  await emitSocketEvents((socket) => socket.emitClose(1006))
  await advanceTime(2000)
  takeSpots()

  await acceptConnection()

  expect(screen.getByText('2 spots')).toBeOnTheScreen()
})

test('waits longer after each failed attempt', async () => {
  const delays = []
  for (let attempt = 0; attempt < 3; attempt += 1) {
    const failedSocket = getSocket()
    const startTime = Date.now()
    act(() => failedSocket.emitClose(1006))
    while (getSocket() === failedSocket) {
      await advanceTime(100)
    }
    delays.push(Date.now() - startTime)
  }

  expect(delays.map((delay) => Math.round(delay / delays[0]))).toEqual([1, 2, 4])
})

test('replaces a connection that has gone silent', async () => {
  const silentSocket = getSocket()

  await advanceTime(IDLE_TIMEOUT_MS)

  expect(silentSocket.readyState).toBe(CLOSED)
  expect(getSocket()).not.toBe(silentSocket)
})

test.each([
  ['in the background', () => setAppState('background')],
  ['offline', () => setOnline(services, false)],
])('neither connects nor polls while %s', async (_name, pause) => {
  await pause()
  server.resetHistory()

  await advanceTime(2 * POLL_INTERVAL_MS)

  expect(getSocket().readyState).toBe(CLOSED)
  expect(getRequests('get', '/bookings')).toEqual([])
})

test('connects again in the foreground', async () => {
  await setAppState('background')

  await setAppState('active')

  expect(getSocket().readyState).not.toBe(CLOSED)
})

test('connects with the new token after the device registers again', async () => {
  server.onPost('/devices').reply(201, { deviceToken: 'new-token' })
  server
    .onGet('/waitlist')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer new-token' ? [200, []] : [401, buildError('invalid_token')],
    )

  await sendChange({ topic: 'waitlist' })
  await waitForIdle()
  await acceptConnection()

  expect(getSocket().sentMessages).toEqual([{ deviceToken: 'new-token' }])
})

describe('for a trainer', () => {
  beforeEach(async () => {
    await signInAsTrainer()
    await acceptConnection()
  })

  test('connects with the access token', () => {
    expect(getSocket().sentMessages).toEqual([{ trainerToken: SIGN_IN.accessToken }])
  })

  test('refreshes an access token that the server refused', async () => {
    server.onPost('/auth/refresh').reply(200, { accessToken: 'refreshed' })

    await emitSocketEvents((socket) => socket.emitClose(1008))
    await advanceTime(2000)
    await acceptConnection()

    expect(getSocket().sentMessages).toEqual([{ trainerToken: 'refreshed' }])
  })

  test('connects as the device again after signing out', async () => {
    await pressControl('Sign out')
    await acceptConnection()

    expect(getSocket().sentMessages).toEqual([{ deviceToken: DEVICE_TOKEN }])
  })
})
