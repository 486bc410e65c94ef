import AsyncStorage from '@react-native-async-storage/async-storage'
import { cardsApi } from '../../src/api/cardsApi'
import { api } from '../../src/api/generated'
import { draftEdited } from '../../src/redux/booking'
import { contactUsed } from '../../src/redux/contact'
import { draftSaved } from '../../src/redux/inbox'
import {
  buildBooking,
  buildBookingPage,
  buildMemberCard,
  buildWaitlistEntry,
  CANGGU,
  CONTACT,
} from '../support/builders'
import { createTestStore, waitForIdle } from '../support/render'
import { buildError, deferReply, serveBookings, serveMemberCards, server } from '../support/server'

const WAITLIST_ENTRY = buildWaitlistEntry({ id: 'waitlist-entry' })
const CHAT_TEXT = 'My knee hurts'
const CLIENT_TEXTS = [...Object.values(CONTACT), buildBooking().code, WAITLIST_ENTRY.id, CHAT_TEXT]

function findClientTexts(value) {
  return CLIENT_TEXTS.filter((text) => JSON.stringify(value).includes(text))
}

/** Creates a store whose slices and query cache hold every text of `CLIENT_TEXTS`. */
async function createClientStore() {
  serveBookings([buildBooking()])
  serveMemberCards([buildMemberCard()])
  server.onGet('/waitlist').reply(200, [WAITLIST_ENTRY])
  const testStore = await createTestStore({
    actions: [
      contactUsed(CONTACT),
      draftEdited({ ...CONTACT, guestNames: [] }),
      draftSaved({ studioId: CANGGU.id, text: CHAT_TEXT }),
    ],
  })
  const { dispatch, getState } = testStore.store
  await dispatch(api.endpoints.listBookings.initiate({}))
  await dispatch(api.endpoints.listWaitlistEntries.initiate())
  await dispatch(cardsApi.endpoints.listAllMemberCards.initiate(undefined))
  await waitForIdle()
  expect(findClientTexts(getState())).toEqual(CLIENT_TEXTS)
  return testStore
}

async function eraseClient(store) {
  server.onGet('/threads').reply(410, buildError('client_erased'))
  store.dispatch(api.endpoints.listThreads.initiate())
  await waitForIdle()
}

test('erasure clears every slice and the query cache', async () => {
  const { store } = await createClientStore()

  await eraseClient(store)

  expect(findClientTexts(store.getState())).toEqual([])
})

test('erasure clears the storage', async () => {
  const { store } = await createClientStore()

  await eraseClient(store)

  expect(findClientTexts(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()))).toEqual([])
})

test('a response that was in flight during the erasure is not stored', async () => {
  const { store } = await createClientStore()
  const deferredList = deferReply(server.onGet('/bookings'))
  store.dispatch(api.endpoints.listBookings.initiate({}, { forceRefetch: true }))
  await eraseClient(store)

  deferredList.send(200, buildBookingPage([buildBooking()]))
  await waitForIdle()

  expect(findClientTexts(store.getState())).toEqual([])
})
