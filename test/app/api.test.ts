import { createFakeServices } from '../../dev/fakes'
import { DEVICE_TOKEN_KEY } from '../../src/api/DeviceTokenStore'
import { getErrorMessage, isRefusal } from '../../src/api/errors'
import { api } from '../../src/api/generated'
import i18n from '../../src/global/i18n'
import { contactUsed, selectLastContact } from '../../src/redux/contact'
import { selectTickets } from '../../src/redux/tickets'
import { buildBooking, buildBookingPage, CONTACT } from '../support/builders'
import { createTestStore } from '../support/render'
import { buildError, DEVICE_TOKEN, getRequests, serveBookings, server } from '../support/server'

function fetchBookings(store) {
  return store.dispatch(api.endpoints.listBookings.initiate({}, { forceRefetch: true }))
}

function fetchWaitlist(store) {
  return store.dispatch(api.endpoints.listWaitlistEntries.initiate())
}

/** Creates the store of a registered phone that holds one ticket. */
async function createClientStore() {
  const services = createFakeServices()
  services.secureStorage.items.set(DEVICE_TOKEN_KEY, 'stored-token')
  const { store } = await createTestStore({ actions: [contactUsed(CONTACT)], services })
  serveBookings([buildBooking()])
  await fetchBookings(store)
  return { services, store }
}

function rejectStoredToken(status, code) {
  server
    .onGet('/bookings')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer stored-token'
        ? [status, buildError(code)]
        : [200, buildBookingPage([])],
    )
}

describe('a request', () => {
  test('to a public path sends no token and registers no device', async () => {
    const { store } = await createTestStore()

    await store.dispatch(api.endpoints.listStudios.initiate())

    expect(server.history.map(({ headers, url }) => [url, headers.Authorization])).toEqual([
      ['/studios', undefined],
    ])
  })

  test("names the app's language", async () => {
    const { store } = await createTestStore()
    await i18n.changeLanguage('id')

    await fetchBookings(store)

    expect(getRequests('get', '/bookings')[0].headers['Accept-Language']).toBe('id')
  })

  test('has a timeout of 15 seconds', async () => {
    const { store } = await createTestStore()

    await fetchBookings(store)

    expect(server.history.get[0].timeout).toBe(15_000)
  })
})

describe('device registration', () => {
  test('happens once for concurrent first calls', async () => {
    const { store } = await createTestStore()

    await Promise.all([fetchBookings(store), fetchWaitlist(store)])

    expect(getRequests('post', '/devices').map(({ body }) => body)).toEqual([
      { deviceId: 'fake-device', language: 'en', platform: 'android' },
    ])
  })

  test('stores the token in the keychain', async () => {
    const { services, store } = await createTestStore()

    await fetchBookings(store)

    expect(services.secureStorage.items.get(DEVICE_TOKEN_KEY)).toBe(DEVICE_TOKEN)
  })

  test('is skipped when the keychain has a token', async () => {
    await createClientStore()

    expect(getRequests('post', '/devices')).toEqual([])
    expect(getRequests('get', '/bookings')[0].headers.Authorization).toBe('Bearer stored-token')
  })

  test('never follows a keychain read error', async () => {
    const { services, store } = await createTestStore()
    services.secureStorage.isReadable = false

    const { error } = await fetchBookings(store)

    expect(error.code).toBe('secure_storage')
    expect(getRequests('post', '/devices')).toEqual([])
  })

  test('is tried again after a failure', async () => {
    const { store } = await createTestStore()
    server.onPost('/devices').networkError()
    await fetchBookings(store)
    server.onPost('/devices').reply(201, { deviceToken: DEVICE_TOKEN })

    const { isSuccess } = await fetchBookings(store)

    expect(isSuccess).toBe(true)
  })
})

describe('client_erased', () => {
  test('clears the tickets and the last contact', async () => {
    const { store } = await createClientStore()
    rejectStoredToken(410, 'client_erased')

    await fetchBookings(store)

    expect(selectTickets(store.getState())).toEqual([])
    expect(selectLastContact(store.getState()).name).toBe('')
  })

  test('makes the next call register a new device', async () => {
    const { services, store } = await createClientStore()
    rejectStoredToken(410, 'client_erased')
    await fetchBookings(store)

    await fetchBookings(store)

    expect(services.secureStorage.items.get(DEVICE_TOKEN_KEY)).toBe(DEVICE_TOKEN)
  })
})

describe('invalid_token', () => {
  test('deletes no ticket', async () => {
    const { store } = await createClientStore()
    rejectStoredToken(401, 'invalid_token')

    await fetchBookings(store)

    expect(selectTickets(store.getState())).toHaveLength(1)
  })

  test('repeats the call as a new device', async () => {
    const { store } = await createClientStore()
    rejectStoredToken(401, 'invalid_token')

    const { isSuccess } = await fetchBookings(store)

    expect(isSuccess).toBe(true)
  })
})

describe('an error', () => {
  test.each([
    [409, buildError('class_full'), true],
    [422, buildError('invalid_request'), true],
    [429, buildError('rate_limited'), false],
    [503, buildError('service_unavailable'), false],
    [403, '<html>Blocked by a proxy</html>', false],
  ])('with status %d and body %j is a refusal: %s', async (status, body, expected) => {
    const { store } = await createTestStore()
    server.onGet('/bookings').reply(status, body)

    const { error } = await fetchBookings(store)

    expect(isRefusal(error)).toBe(expected)
  })

  test('after a timeout says that the studio is slow', async () => {
    const { store } = await createTestStore()
    server.onGet('/bookings').timeout()

    const { error } = await fetchBookings(store)

    expect(getErrorMessage(error)).toMatch(/taking too long/)
  })
})
