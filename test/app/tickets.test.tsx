import { screen } from '@testing-library/react-native'
import { api } from '../../src/api/generated'
import { addDays } from '../../src/global/dates'
import { selectTickets } from '../../src/redux/tickets'
import { openTickets, pullToRefresh } from '../support/booking'
import { buildBooking, buildBookingPage, buildSession } from '../support/builders'
import {
  createTestStore,
  pressControl,
  restartApp,
  setAppState,
  setOnline,
  waitForIdle,
} from '../support/render'
import { deferReply, getRequests, serveBookings, server } from '../support/server'

/** Builds one booking a day, from `firstDate`. */
function buildDailyBookings(count, firstDate = '2027-01-12') {
  return Array.from({ length: count }, (_, index) => {
    const date = addDays(firstDate, index)
    const session = buildSession({ startsAt: `${date}T09:00:00+08:00`, title: `Class ${date}` })
    return buildBooking({ id: date, session })
  })
}

function getListedTitles() {
  return screen.getAllByText(/^Class \d/).map(({ props }) => props.children)
}

async function fetchBookings(store) {
  await store.dispatch(api.endpoints.listBookings.initiate({}, { forceRefetch: true }))
  await waitForIdle()
}

test('the empty state leads to the schedule', async () => {
  await openTickets()
  expect(screen.getByText('No bookings yet')).toBeVisible()

  await pressControl('See the schedule')

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected()
})

test('upcoming tickets are listed soonest first', async () => {
  serveBookings(buildDailyBookings(4, '2027-01-09').reverse())

  await openTickets()

  expect(getListedTitles()).toEqual(['Class 2027-01-11', 'Class 2027-01-12'])
})

test('past tickets are listed latest first', async () => {
  serveBookings(buildDailyBookings(4, '2027-01-09'))
  await openTickets()

  await pressControl('Past', 'tab')

  expect(getListedTitles()).toEqual(['Class 2027-01-10', 'Class 2027-01-09'])
})

test('of 500 tickets, only the visible rows render', async () => {
  serveBookings(buildDailyBookings(500))

  await openTickets()

  expect(getListedTitles().length).toBeLessThan(25)
})

test('a ticket opens offline after a restart', async () => {
  serveBookings([buildBooking()])
  const { services } = await openTickets()
  server.reset()
  server.onAny().networkError()
  await setOnline(services, false)

  await restartApp(services)
  await pressControl('Tickets', 'tab')
  await pressControl(/Deep Stretch/)

  expect(screen.getByRole('img', { name: 'Ticket QR code' })).toBeVisible()
})

describe('reconciliation', () => {
  test('adds a missing ticket on foreground', async () => {
    await openTickets()
    await setAppState('background')
    serveBookings([buildBooking()])

    await setAppState('active')

    expect(screen.getByText('Confirmed')).toBeVisible()
  })

  test.each([
    ['an empty', () => serveBookings([])],
    ['a failed', () => server.onGet('/bookings').reply(500)],
  ])('keeps the tickets after %s response', async (_description, changeResponse) => {
    serveBookings([buildBooking()])
    await openTickets()
    changeResponse()

    await pullToRefresh('ticket-list')

    expect(screen.getByText('Confirmed')).toBeVisible()
  })

  test.each([
    [
      'The studio moved this class from 11 Jan, 09:00 WITA to 11 Jan, 10:30 WITA.',
      buildBookingPage([
        buildBooking({ session: buildSession({ startsAt: '2027-01-11T10:30:00+08:00' }) }),
      ]),
    ],
    [
      'Sorry, the studio cancelled this class.',
      buildBookingPage([
        buildBooking({
          cancelledBy: 'studio',
          session: buildSession({ status: 'cancelled' }),
          status: 'cancelled',
        }),
      ]),
    ],
    ['Moved to another phone', buildBookingPage([], { movedBookingIds: ['booking'] })],
  ])('shows "%s" on the ticket', async (text, page) => {
    serveBookings([buildBooking()])
    await openTickets()
    server.onGet('/bookings').reply(200, page)

    await pullToRefresh('ticket-list')
    await pressControl(/Deep Stretch/)

    expect(screen.getByText(text)).toBeVisible()
  })

  test('does not revive a ticket that was cancelled while the list was in flight', async () => {
    const { store } = await createTestStore()
    const deferredList = deferReply(server.onGet('/bookings'))
    store.dispatch(api.endpoints.listBookings.initiate({}))
    await waitForIdle()
    server.onPost('/bookings/booking/cancel').reply(200, buildBooking({ status: 'cancelled' }))
    await store.dispatch(api.endpoints.cancelBooking.initiate({ id: 'booking' }))
    server.onGet('/bookings').networkError()

    deferredList.send(200, buildBookingPage([buildBooking()]))
    await waitForIdle()

    expect(selectTickets(store.getState())).toMatchObject([{ status: 'cancelled' }])
  })

  test('reads the pages of past bookings once', async () => {
    const [older, newer] = buildDailyBookings(2, '2026-12-01')
    server
      .onGet('/bookings')
      .reply(({ params }) => [
        200,
        params.cursor ? buildBookingPage([older]) : buildBookingPage([newer], { nextCursor: '2' }),
      ])
    const { store } = await createTestStore()

    await fetchBookings(store)
    await fetchBookings(store)

    expect(selectTickets(store.getState())).toHaveLength(2)
    expect(getRequests('get', '/bookings').map(({ params }) => params.cursor)).toEqual([
      undefined,
      '2',
      undefined,
    ])
  })

  test('keeps the 500 latest tickets', async () => {
    const bookings = buildDailyBookings(501, '2025-10-01')
    serveBookings(bookings)
    const { store } = await createTestStore()

    await fetchBookings(store)

    const storedIds = selectTickets(store.getState()).map(({ bookingId }) => bookingId)
    expect(storedIds).toEqual(bookings.slice(1).map(({ id }) => id))
  })
})
