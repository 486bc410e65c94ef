import { act } from '@testing-library/react-native'
import { createFakeServices } from '../../dev/fakes'
import type { RosterBooking, RosterClass } from '../../src/api/generated'
import { REFRESH_TOKEN_KEY } from '../../src/api/TrainerTokenStore'
import { RESCAN_GAP_MS } from '../../src/hooks/trainer/useTicketScanner'
import { signedIn } from '../../src/redux/trainer/account'
import { buildSession, CANGGU } from '../support/builders'
import { advanceTime, NOW } from '../support/clock'
import { fillField, pressControl, renderApp, waitForIdle } from '../support/render'
import { getRequests, server } from '../support/server'

export const TRAINER = { email: 'made@example.com', id: 'made', name: 'Made Wirawan' }
export const SIGN_IN = { accessToken: 'access', refreshToken: 'refresh', trainer: TRAINER }

export function buildRosterBooking(name, changes: Partial<RosterBooking> = {}): RosterBooking {
  return {
    amountDue: 150_000,
    checkedInAt: null,
    code: name.padEnd(21, '_'),
    creditsUsed: 0,
    guestNames: [],
    id: name.toLowerCase(),
    name,
    partySize: 1,
    phone: '+6281234567890',
    scanId: null,
    services: [],
    status: 'confirmed',
    ...changes,
  }
}

export const ANA = buildRosterBooking('Ana', { partySize: 3 })
export const BUDI = buildRosterBooking('Budi')
export const CHECKED_IN = {
  checkedInAt: '2027-01-11T08:02:00+08:00',
  scanId: 'earlier-scan',
  status: 'checked_in',
} as const

/** By default, today's 09:00 class with Ana and Budi. Its check-in is open. */
export function buildRosterClass(changes: Partial<RosterClass> = {}): RosterClass {
  const bookings = changes.bookings ?? [ANA, BUDI]
  const bookedCount = bookings
    .filter(({ status }) => status !== 'cancelled')
    .reduce((count, { partySize }) => count + partySize, 0)
  const details = { bookings, checkedInCount: 0, studio: CANGGU, waitlist: [] }
  return { ...buildSession({ bookedCount }), ...details, ...changes }
}

export function serveRoster(classes) {
  server.onGet('/trainer/roster').reply(200, { classes, generatedAt: NOW })
}

/** Answers each check-in with the result that `results` holds for its code, or `checked_in`. */
export function serveCheckIns(results = {}) {
  server.onPost('/checkins').reply(({ data }) => {
    const { code, scannedAt } = JSON.parse(data)
    const booking = [ANA, BUDI].find((candidate) => candidate.code === code) ?? null
    return [200, { booking, checkedInAt: scannedAt, result: results[code] ?? 'checked_in' }]
  })
}

export function serveTrainer(classes = [buildRosterClass()]) {
  server.onPost('/auth/login').reply(200, SIGN_IN)
  server.onPost('/auth/refresh').reply(200, SIGN_IN)
  server.onPost('/auth/logout').reply(204)
  server.onPost(/^\/checkins\/.+\/undo$/).reply(204)
  serveRoster(classes)
  serveCheckIns()
}

/** Launches the app on a phone where the trainer signed in earlier. */
export async function renderTrainerApp(classes?, services = createFakeServices()) {
  serveTrainer(classes)
  services.secureStorage.items.set(REFRESH_TOKEN_KEY, SIGN_IN.refreshToken)
  await renderApp({ actions: [signedIn(TRAINER)], services })
  await waitForIdle()
  return services
}

export async function submitSignIn(email = TRAINER.email) {
  await fillField('Email', email)
  await fillField('Password', 'a password')
  await pressControl('Sign in')
}

export async function openScanner() {
  await pressControl(/Deep Stretch/)
  await pressControl('Scan')
}

export async function showCode(services, code) {
  await advanceTime(RESCAN_GAP_MS)
  act(() => services.camera.showCode(code))
  await advanceTime(100)
}

export function getCheckIns() {
  return getRequests('post', '/checkins').map(({ body }) => body)
}
