import { act, screen } from '@testing-library/react-native'
import { navigationRef } from '../../src/global/navigation'
import { buildBooking, buildSession, CANGGU } from '../support/builders'
import { navigateTo, pressControl, renderApp, waitForIdle } from '../support/render'
import { serveBookings, serveSessions } from '../support/server'
import { createServices, signInAsTrainer } from './support'

const bookingId = buildBooking().id
const sessionId = buildSession().id

const buildPush = (data) => ({
  body: 'Body',
  data: { notificationId: '1', ...data },
  title: 'Title',
})
const REMINDER = buildPush({ bookingId, sessionId, type: 'class_reminder' })
const TRAINER_ALERT = buildPush({ sessionId, type: 'trainer_new_booking' })

async function tapPush(services, push) {
  act(() => services.push.open(push))
  await waitForIdle()
}

beforeEach(() => {
  serveBookings([buildBooking()])
  serveSessions([buildSession()])
})

test.each([
  ['Ticket', REMINDER.data, { bookingId }],
  ['Chat', { studioId: CANGGU.id, threadId: '1', type: 'reply' }, { studioId: CANGGU.id }],
  ['Tickets', { sessionId, type: 'waitlist_offer', waitlistEntryId: '1' }, { view: 'upcoming' }],
  ['Cards', { memberCardId: '1', type: 'card_expiring' }, { view: 'mine' }],
])('a tap opens %s from another screen', async (name, data, params) => {
  const { services } = await renderApp()
  await navigateTo('ClassDetail', { sessionId })

  await tapPush(services, buildPush(data))

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params })
})

test('a tap on another booking’s push keeps the open ticket behind it', async () => {
  serveBookings([buildBooking(), buildBooking({ id: 'other' })])
  const { services } = await renderApp()
  await navigateTo('Ticket', { bookingId: 'other' })
  await tapPush(services, REMINDER)

  await pressControl('Back')

  expect(navigationRef.getCurrentRoute().params).toEqual({ bookingId: 'other' })
})

test('a tap that launches the app shows the ticket', async () => {
  const services = createServices('granted')
  services.push.open(REMINDER)

  await renderApp({ services })
  await waitForIdle()

  expect(screen.getByLabelText('Ticket QR code')).toBeOnTheScreen()
})

test('a tap that launches a trainer’s app opens the class roster, above Roster home', async () => {
  const { services } = await renderApp()
  await signInAsTrainer()
  screen.unmount()
  services.push.open(TRAINER_ALERT)

  await renderApp({ services })

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ClassRoster',
    params: { sessionId },
  })
  expect(navigationRef.canGoBack()).toBe(true)
})

test('a trainer’s push opens nothing after signing out', async () => {
  const { services } = await renderApp()

  await tapPush(services, TRAINER_ALERT)

  expect(navigationRef.getCurrentRoute().name).toBe('Schedule')
})

test('a push received in the foreground refreshes the open ticket', async () => {
  const { services } = await renderApp()
  await navigateTo('Ticket', { bookingId })
  serveBookings([buildBooking({ status: 'cancelled' })])

  act(() => services.push.receive(buildPush({ bookingId, type: 'booking_cancelled' })))
  await waitForIdle()

  expect(screen.getByText('Cancelled')).toBeOnTheScreen()
})
