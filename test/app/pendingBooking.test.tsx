import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'
import { openDetails } from '../support/booking'
import { buildBooking, buildSession } from '../support/builders'
import { pressControl, restartApp, setOnline, waitForIdle } from '../support/render'
import { buildError, getRequests, server, serveSessions } from '../support/server'

function getSentRequests() {
  return getRequests('post', '/bookings').map(({ body, headers }) => ({
    body,
    key: headers['Idempotency-Key'],
  }))
}

/** Confirms a booking whose request times out. */
async function confirmWithoutAnswer() {
  server.onPost('/bookings').timeout()
  const app = await openDetails()
  await pressControl('Confirm')
  return app
}

function acceptBookings() {
  server.onPost('/bookings').reply(201, buildBooking())
}

test('the request is in storage before it is sent', async () => {
  let storedAtSending
  server.onPost('/bookings').reply(async () => {
    storedAtSending = await AsyncStorage.getItem('persist:booking')
    return [201, buildBooking()]
  })
  await openDetails()

  await pressControl('Confirm')

  expect(storedAtSending).toContain(getSentRequests()[0].key)
})

test('a double tap on Confirm sends one request', async () => {
  acceptBookings()
  await openDetails()
  const button = screen.getByRole('button', { name: 'Confirm' })

  fireEvent.press(button)
  fireEvent.press(button)
  await waitForIdle()

  expect(getSentRequests()).toHaveLength(1)
})

test('a timeout locks the form', async () => {
  await confirmWithoutAnswer()

  expect(screen.getByText(/taking too long.*You won't be booked twice/)).toBeVisible()
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true)
})

test('a rate limit leaves the form unlocked', async () => {
  server.onPost('/bookings').reply(429, buildError('rate_limited'))
  await openDetails()

  await pressControl('Confirm')

  expect(screen.getByText(/Too many tries/)).toBeVisible()
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', false)
})

test('a retry repeats the key and the body, and opens the ticket', async () => {
  await confirmWithoutAnswer()
  acceptBookings()

  await pressControl('Try again')

  const [first, second] = getSentRequests()
  expect(second).toEqual(first)
  expect(screen.getByRole('img', { name: 'Ticket QR code' })).toBeVisible()
})

test('a reconnect opens the ticket without a tap', async () => {
  const { services } = await confirmWithoutAnswer()
  await setOnline(services, false)
  acceptBookings()

  await setOnline(services, true)

  expect(screen.getByRole('img', { name: 'Ticket QR code' })).toBeVisible()
})

test('a refusal unlocks the form, and the next request has a new key', async () => {
  await confirmWithoutAnswer()
  server.onPost('/bookings').reply(409, buildError('class_started'))
  await pressControl('Try again')

  await pressControl('Confirm')

  const [first, , third] = getSentRequests()
  expect(third.key).not.toBe(first.key)
})

describe('after a restart', () => {
  test('the request is repeated with its key and body', async () => {
    const { services } = await confirmWithoutAnswer()
    acceptBookings()

    await restartApp(services)

    const [first, second] = getSentRequests()
    expect(second).toEqual(first)
    expect(screen.getByText('Your ticket for Deep Stretch is ready.')).toBeOnTheScreen()
  })

  test('a refusal is reported', async () => {
    const { services } = await confirmWithoutAnswer()
    server.onPost('/bookings').reply(409, buildError('class_full', { spotsLeft: 0 }))

    await restartApp(services)

    expect(screen.getByText(/Your earlier booking didn't go through/)).toBeOnTheScreen()
  })

  test('an answered request is not repeated', async () => {
    acceptBookings()
    const { services } = await openDetails()
    await pressControl('Confirm')

    await restartApp(services)

    expect(getSentRequests()).toHaveLength(1)
  })

  test('Tickets shows that the booking is not confirmed', async () => {
    const { services } = await confirmWithoutAnswer()

    await restartApp(services)
    await pressControl('Tickets', 'tab')

    expect(screen.getByText("Your booking for Deep Stretch isn't confirmed yet.")).toBeVisible()
  })

  test("another class's form opens only once the request is answered", async () => {
    const { services } = await confirmWithoutAnswer()
    serveSessions([buildSession({ id: 'splits', title: 'Splits Lab' })])
    await restartApp(services)
    await pressControl(/Splits Lab/)
    await pressControl('Book')
    expect(screen.queryByLabelText('Name')).toBeNull()
    acceptBookings()

    await pressControl('Try again')

    expect(screen.getByLabelText('Name')).toBeVisible()
  })
})
