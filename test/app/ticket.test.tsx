import { screen } from '@testing-library/react-native'
import QRCode from 'react-native-qrcode-svg'
import { openTicket, pressSheetButton } from '../support/booking'
import { buildBooking, buildMemberCard, buildSession, CANGGU } from '../support/builders'
import { navigateTo, pressControl, renderApp, setOnline } from '../support/render'
import {
  buildError,
  serveBookings,
  serveMemberCards,
  server,
  serveSessions,
} from '../support/server'

const CANCELLED = { amountDue: 0, cancelledBy: 'client', status: 'cancelled' }
const PAST_BOOKING = buildBooking({
  session: buildSession({ id: 'past', startsAt: '2027-01-04T09:00:00+08:00' }),
})

test("the QR code holds the booking's code", async () => {
  const booking = buildBooking()

  await openTicket(booking)

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(booking.code)
})

test('the ticket shows its time, studio, party, extras and guests', async () => {
  const services = [{ included: false, name: 'Mat', qty: 3, serviceId: 'mat', unitPrice: 20_000 }]

  await openTicket(buildBooking({ guestNames: ['Budi', 'Sari'], partySize: 3, services }))

  for (const text of ['11 Jan, 09:00 WITA', 'Lentur Canggu', 'Ana + 2', 'Mat × 3', 'Budi, Sari']) {
    expect(screen.getByText(text)).toBeVisible()
  }
})

test.each([
  ['Pay at the studio', 'Rp 50.000', { amountDue: 50_000 }],
  ['Nothing to pay', 'Rp 0', { amountDue: 0 }],
  ['Refund at the studio', 'Rp 40.000', { ...CANCELLED, amountDue: -40_000 }],
])('the amount due reads "%s %s"', async (label, amount, changes) => {
  await openTicket(buildBooking(changes))

  expect(screen.getByText(label)).toBeVisible()
  expect(screen.getByText(amount)).toBeVisible()
})

test('the screen stays awake only while the QR code shows', async () => {
  const { services } = await openTicket()
  expect(services.keepAwake.isActive).toBe(true)

  await pressControl('Back')

  expect(services.keepAwake.isActive).toBe(false)
})

test('a booking that is not stored yet is fetched', async () => {
  await renderApp()
  serveBookings([buildBooking()])

  await navigateTo('Ticket', { bookingId: 'booking' })

  expect(screen.getByRole('img', { name: 'Ticket QR code' })).toBeVisible()
})

test("another phone's booking is explained", async () => {
  await renderApp()

  await navigateTo('Ticket', { bookingId: 'unknown' })

  expect(screen.getByText("This ticket isn't on this phone")).toBeVisible()
})

describe('other apps', () => {
  test('the calendar gets the class', async () => {
    const { services } = await openTicket()

    await pressControl('Add to calendar')

    expect(services.calendar.calls).toMatchObject([
      {
        endsAt: '2027-01-11T02:00:00.000Z',
        location: `Lentur Canggu, ${CANGGU.address}`,
        startsAt: '2027-01-11T01:00:00.000Z',
        title: 'Deep Stretch',
      },
    ])
  })

  test('a denied calendar permission leads to the settings', async () => {
    const { services } = await openTicket()
    services.calendar.isPermissionGranted = false

    await pressControl('Add to calendar')
    await pressControl(/Calendar access is off/)

    expect(services.linking.calls).toEqual([{ app: 'settings' }])
  })

  test('the share sheet gets the ticket as an image', async () => {
    const { services } = await openTicket()

    await pressControl('Share ticket')

    expect(services.share.sharedView).not.toBeNull()
    expect(services.share.calls[0].message).toMatch(/Deep Stretch at Lentur Canggu, 11 Jan, 09:00/)
  })

  test.each([
    ['Directions', { app: 'directions', destination: `Lentur Canggu, ${CANGGU.address}` }],
    ['Call studio', { app: 'dialer', phoneNumber: CANGGU.phone }],
  ])('"%s" leads to the studio', async (label, expected) => {
    const { services } = await openTicket()

    await pressControl(label)

    expect(services.linking.calls).toEqual([expected])
  })
})

describe('cancelling', () => {
  test('marks the ticket cancelled and removes its QR code', async () => {
    await openTicket()
    server.onPost('/bookings/booking/cancel').reply(200, buildBooking(CANCELLED))
    server.onGet('/bookings').networkError()

    await pressControl('Cancel booking')
    await pressSheetButton('Cancel booking')

    expect(screen.getByText('You cancelled this booking.')).toBeVisible()
    expect(screen.queryByRole('img', { name: 'Ticket QR code' })).toBeNull()
  })

  test('first says which credits come back', async () => {
    serveMemberCards([buildMemberCard()])
    await openTicket(buildBooking({ creditsUsed: 2, memberCardId: 'flex', partySize: 2 }))

    await pressControl('Cancel booking')

    expect(screen.getByText(/2 credits go back on your Flex 5 card/)).toBeVisible()
  })

  test('shows a refusal in the sheet', async () => {
    await openTicket()
    server.onPost('/bookings/booking/cancel').reply(409, buildError('class_started'))

    await pressControl('Cancel booking')
    await pressSheetButton('Cancel booking')

    expect(screen.getByText('This class has already started.')).toBeVisible()
  })

  test('is disabled offline', async () => {
    const { services } = await openTicket()

    await setOnline(services, false)

    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled()
  })

  test.each([
    ['the check-in', { status: 'checked_in' }],
    ['the start', { session: buildSession({ startsAt: '2027-01-11T08:00:00+08:00' }) }],
  ])('is not offered after %s', async (_description, changes) => {
    await openTicket(buildBooking(changes))

    expect(screen.getByRole('img', { name: 'Ticket QR code' })).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull()
  })
})

describe('Book again', () => {
  test('opens the next class with the same title at that studio', async () => {
    const next = buildSession({ startsAt: '2027-01-25T09:00:00+08:00' })
    serveSessions([next])
    server
      .onGet('/sessions/next', { params: { studioId: 'canggu', title: 'Deep Stretch' } })
      .reply(200, next)
    await openTicket(PAST_BOOKING)

    await pressControl('Book again')

    expect(screen.getByText(/Mon, 25 Jan, 09:00 – 10:00 WITA/)).toBeVisible()
  })

  test('opens the schedule when there is no such class', async () => {
    server.onGet('/sessions/next').reply(404, buildError('class_not_found'))
    await openTicket(PAST_BOOKING)

    await pressControl('Book again')

    expect(screen.getByText(/No Deep Stretch is scheduled yet/)).toBeOnTheScreen()
    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected()
  })
})
