import AsyncStorage from '@react-native-async-storage/async-storage'
import { api } from '../../src/api/generated'
import { addDays } from '../../src/global/dates'
import { selectTickets } from '../../src/redux/tickets'
import { buildBooking, buildSession, CANGGU } from '../support/builders'
import { advanceTime } from '../support/clock'
import { createTestStore } from '../support/render'
import { serveBookings, server } from '../support/server'

/** Android cannot read a larger value from AsyncStorage. */
const MAX_VALUE_BYTE_COUNT = 2_000_000

const buildId = (index) => String(index).padStart(32, '0')

/** A class with the longest texts that the back office accepts. */
function buildLargeSession(index) {
  return buildSession({ description: 'd'.repeat(600), id: buildId(index), title: 't'.repeat(80) })
}

function buildLargeBooking(index) {
  const line = { included: false, name: 's'.repeat(60), qty: 6, unitPrice: 20_000 }
  return buildBooking({
    guestNames: Array(6).fill('g'.repeat(40)),
    id: buildId(index),
    name: 'n'.repeat(60),
    services: [1, 2, 3, 4].map((number) => ({ ...line, serviceId: buildId(number) })),
    session: buildLargeSession(index),
  })
}

async function storeBookings(bookings) {
  serveBookings(bookings)
  const { persistor, store } = await createTestStore()
  await store.dispatch(api.endpoints.listBookings.initiate({}))
  await persistor.flush()
}

async function getStoredByteCount(sliceName) {
  return Buffer.byteLength(await AsyncStorage.getItem(`persist:${sliceName}`))
}

test('a launch that cannot read the storage does not overwrite the tickets', async () => {
  await storeBookings([buildBooking()])
  const getItem = jest.spyOn(AsyncStorage, 'getItem').mockRejectedValue(new Error('Disk error'))
  await storeBookings([])
  getItem.mockRestore()

  const { store } = await createTestStore()

  expect(selectTickets(store.getState())).toHaveLength(1)
})

test('500 large tickets fit in one value', async () => {
  await storeBookings(Array.from({ length: 500 }, (_, index) => buildLargeBooking(index)))

  expect(await getStoredByteCount('tickets')).toBeLessThan(MAX_VALUE_BYTE_COUNT)
})

test('60 days of 40 large classes fit in one value', async () => {
  const sessions = Array.from({ length: 40 }, (_, index) => buildLargeSession(index))
  server.onGet('/sessions').reply(200, sessions)
  const { persistor, store } = await createTestStore()

  for (let dayIndex = 0; dayIndex < 60; dayIndex += 1) {
    const date = addDays('2027-01-11', dayIndex)
    await store.dispatch(api.endpoints.listSessions.initiate({ date, studioId: CANGGU.id }))
    await advanceTime(1)
  }
  await persistor.flush()

  expect(await getStoredByteCount('schedule')).toBeLessThan(MAX_VALUE_BYTE_COUNT)
})
