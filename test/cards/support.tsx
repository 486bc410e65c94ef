import { screen } from '@testing-library/react-native'
import type { CardProductResponse } from '../../src/api/generated'
import useCardSync from '../../src/hooks/cards/useCardSync'
import { contactUsed } from '../../src/redux/contact'
import Cards from '../../src/screens/cards/Cards'
import { buildMemberCard, CONTACT, MAT } from '../support/builders'
import { discardTimers } from '../support/clock'
import { pressControl, renderScreen, waitForIdle } from '../support/render'
import { server, serveMemberCards } from '../support/server'

export const PRODUCT: CardProductResponse = {
  coveredClassTypes: ['group'],
  credits: 5,
  id: 'flex-product',
  includedServiceIds: [MAT.id],
  includedServices: [{ name: MAT.name, onlyAt: [] }],
  name: 'Flex 5',
  price: 650_000,
  validDays: 30,
}

export const PURCHASE_PATH = '/cards/purchase'
export const STATUS_PATH = '/cards/purchase/payment'

const PENDING_CARD = buildMemberCard({ creditsLeft: 0, expiresAt: null, status: 'pending' })
export const ORDERED_CARD = { ...PENDING_CARD, payBy: '2027-01-26T00:00:00+07:00' }

/** Serves the purchase, and the card list that goes with it. */
export function servePurchase(status, card) {
  const purchase = { card, paymentRef: 'payment', status }
  server.onGet(STATUS_PATH).reply(200, purchase)
  serveMemberCards(card ? [card] : [])
  return purchase
}

/** Makes the server accept a purchase, which then has `card` as its pending card. */
export function acceptPurchase(card = PENDING_CARD) {
  server.onPost(PURCHASE_PATH).reply(() => [201, servePurchase('pending', card)])
}

function SyncedCards(props) {
  useCardSync()
  return <Cards {...props} />
}

export function openCards(view, options = {}) {
  return renderScreen(SyncedCards, { params: { view }, ...options })
}

/** Closes the app, and opens `view` on the same storage and keychain. */
export async function reopenCards(view, services) {
  await waitForIdle()
  screen.unmount()
  discardTimers()
  await openCards(view, { services })
  await waitForIdle()
}

/** Opens the sheet of `PRODUCT`, on a phone that knows the client's details. */
export async function openPurchaseSheet(options = {}) {
  server.onGet('/cards').reply(200, [PRODUCT])
  const app = await openCards('packages', { actions: [contactUsed(CONTACT)], ...options })
  await pressControl('Buy Flex 5')
  return app
}

export async function payInStore() {
  const app = await openPurchaseSheet()
  await pressControl(/^Pay Rp/)
  return app
}

export async function orderForStudio() {
  const app = await openPurchaseSheet()
  await pressControl(/^Pay at the studio/, 'radio')
  await pressControl('Order card')
  return app
}
