import { act, screen } from '@testing-library/react-native'
import { navigationRef } from '../../src/global/navigation'
import { buildBooking, buildSession, CANGGU } from '../support/builders'
import { navigateTo, pressControl, renderApp, waitForIdle } from '../support/render'
import { serveBookings, serveSessions } from '../support/server'
import { renderTrainerApp } from '../trainer/support'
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

const TICKET = { name: 'Ticket', params: { bookingId } }
const TICKETS = { name: 'Tickets', params: { view: 'upcoming' } }
const MY_CARDS = { name: 'Cards', params: { view: 'mine' } }
const CHAT = { name: 'Chat', params: { studioId: CANGGU.id } }

test.each([
  ['booking_cancelled', { bookingId, sessionId }, TICKET],
  ['booking_changed', { bookingId, sessionId }, TICKET],
  ['booking_confirmed', { bookingId, sessionId }, TICKET],
  ['card_activated', { memberCardId: '1' }, MY_CARDS],
  ['card_expiring', { memberCardId: '1' }, MY_CARDS],
  ['card_payment_declined', { memberCardId: '1' }, MY_CARDS],
  ['class_cancelled', { bookingId, sessionId }, TICKET],
  ['class_changed', { bookingId, sessionId }, TICKET],
  ['class_moved', { bookingId, sessionId }, TICKET],
  ['class_reminder', { bookingId, sessionId }, TICKET],
  ['studio_message', { studioId: CANGGU.id, threadId: '1' }, CHAT],
  ['waitlist_class_cancelled', { sessionId, waitlistEntryId: '1' }, TICKETS],
  ['waitlist_offer', { sessionId, waitlistEntryId: '1' }, TICKETS],
])('a tap on %s opens its subject from another screen', async (type, ids, expectedRoute) => {
  const { services } = await renderApp()
  await navigateTo('ClassDetail', { sessionId })

  await tapPush(services, buildPush({ ...ids, type }))

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute)
})

test('a sheet does not cover the screen that a tap opens', async () => {
  const { services } = await renderApp()
  await pressControl('Language')

  await tapPush(services, REMINDER)

  expect(screen.queryByText('Bahasa Indonesia', { includeHiddenElements: true })).toBeNull()
})

test('a tap on a trainer’s timetable change opens Roster home', async () => {
  const services = await renderTrainerApp()
  await pressControl(/Deep Stretch/)

  await tapPush(services, buildPush({ sessionId, type: 'trainer_classes_unassigned' }))

  expect(navigationRef.getCurrentRoute().name).toBe('RosterHome')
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
