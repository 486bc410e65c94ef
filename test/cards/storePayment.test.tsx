import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { buildMemberCard, CONTACT } from '../support/builders'
import { advanceTime } from '../support/clock'
import { fillField, pressControl } from '../support/render'
import { buildError, getRequests, server } from '../support/server'
import {
  acceptPurchase,
  openPurchaseSheet,
  payInStore,
  PRODUCT,
  PURCHASE_PATH,
  reopenCards,
  servePurchase,
  STATUS_PATH,
} from './support'

const INVALID_EMAIL = buildError('invalid_request', {
  fields: [{ code: 'invalid_email', field: 'email' }],
})

function getPurchaseRequests() {
  return getRequests('post', PURCHASE_PATH)
}

beforeEach(() => acceptPurchase())

test('the receipt is sent with the prefilled details', async () => {
  const { services } = await payInStore()

  expect(getPurchaseRequests().map(({ body }) => body)).toEqual([
    { ...CONTACT, productId: PRODUCT.id, receipt: services.billing.receipts[0] },
  ])
})

test('the receipt is in storage before it is sent', async () => {
  let storedState
  server.onPost(PURCHASE_PATH).reply(async () => {
    storedState ??= await AsyncStorage.getItem('persist:cards')
    return [503]
  })

  const { services } = await payInStore()

  expect(storedState).toContain(services.billing.receipts[0])
})

test('invalid details never reach the checkout', async () => {
  const { services } = await openPurchaseSheet()

  await fillField('Phone', '0812')
  await pressControl(/^Pay Rp/)

  expect(screen.getByText('Invalid phone')).toBeVisible()
  expect(services.billing.receipts).toEqual([])
})

test('closing the checkout sends nothing and keeps the sheet', async () => {
  const { services } = await openPurchaseSheet()
  services.billing.mode = 'cancel'

  await pressControl(/^Pay Rp/)

  expect(getPurchaseRequests()).toEqual([])
  expect(screen.getByRole('button', { name: /^Pay Rp/ })).toBeEnabled()
})

test('a failed checkout is explained', async () => {
  const { services } = await openPurchaseSheet()
  jest.spyOn(services.billing, 'purchase').mockRejectedValue(new Error('Store unavailable'))

  await pressControl(/^Pay Rp/)

  expect(screen.getByText(/checkout didn't finish/)).toBeVisible()
})

test('an approved payment becomes a card', async () => {
  await payInStore()

  servePurchase('paid', buildMemberCard())
  await advanceTime(2000)

  expect(screen.getByText('5 of 5 credits left')).toBeVisible()
  expect(screen.queryByText('Checking payment…')).toBeNull()
})

test('a declined payment says so, also after a restart, and leaves no card', async () => {
  const { services } = await payInStore()

  servePurchase('declined', null)
  await advanceTime(2000)
  await reopenCards('mine', services)

  expect(screen.getByText('Payment declined')).toBeVisible()
  expect(screen.getAllByText('Flex 5')).toHaveLength(1)
})

test('a payment without a result is checked for 60 seconds, then shown as pending', async () => {
  await payInStore()

  await advanceTime(58_000)
  expect(screen.getByText('Checking payment…')).toBeVisible()
  await advanceTime(1000)

  expect(screen.getByText('Payment pending')).toBeVisible()
})

test('polling slows down after 60 seconds', async () => {
  await payInStore()
  await advanceTime(60_000)
  server.resetHistory()

  await advanceTime(60_000)

  expect(getRequests('get', STATUS_PATH).length).toBeLessThanOrEqual(3)
})

test('a payment that settles with the app closed is one card at the next launch', async () => {
  const { services } = await payInStore()

  servePurchase('paid', buildMemberCard())
  await reopenCards('mine', services)

  expect(screen.getAllByText('Flex 5')).toHaveLength(1)
  expect(screen.getByText('5 of 5 credits left')).toBeVisible()
})

test.each([
  ['a timeout', () => server.onPost(PURCHASE_PATH).timeout()],
  ['a rate limit', () => server.onPost(PURCHASE_PATH).reply(429, buildError('rate_limited'))],
  [
    'a server without a verifier',
    () => server.onPost(PURCHASE_PATH).reply(503, buildError('store_billing_unavailable')),
  ],
])('after %s and a restart, the same key and body are sent again', async (_cause, failRequest) => {
  failRequest()
  const { services } = await payInStore()
  const [firstRequest] = getPurchaseRequests()
  server.resetHistory()

  await reopenCards('mine', services)

  const [repeatedRequest] = getPurchaseRequests()
  expect(repeatedRequest.body).toEqual(firstRequest.body)
  expect(repeatedRequest.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key'])
})

test('a package cannot be bought again while its payment is unresolved', async () => {
  await payInStore()
  await pressControl('Packages', 'tab')

  await pressControl('Buy Flex 5')

  expect(screen.queryByRole('button', { name: /^Pay Rp/ })).toBeNull()
  expect(screen.getByText('Checking payment…')).toBeVisible()
})

test('a refused receipt is kept, and sent again with corrected details', async () => {
  server.onPost(PURCHASE_PATH).reply(422, INVALID_EMAIL)
  const { services } = await payInStore()
  await reopenCards('mine', services)
  acceptPurchase()

  await pressControl('Check my details')
  await fillField('Email', 'ana.putri@example.com')
  await pressControl('Add my card')

  expect(services.billing.receipts).toHaveLength(1)
  expect(getPurchaseRequests().at(-1).body).toMatchObject({
    email: 'ana.putri@example.com',
    receipt: services.billing.receipts[0],
  })
  expect(screen.queryByText("We couldn't add your card yet")).toBeNull()
})

test('a receipt that is refused again shows the field at fault', async () => {
  server.onPost(PURCHASE_PATH).reply(422, INVALID_EMAIL)
  await payInStore()

  await pressControl('Check my details')
  await pressControl('Add my card')

  expect(screen.getByText('Invalid email')).toBeVisible()
})
