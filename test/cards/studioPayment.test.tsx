import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../../dev/fakes'
import { pressSheetButton } from '../support/booking'
import { CONTACT } from '../support/builders'
import { advanceTime } from '../support/clock'
import { fillField, pressControl } from '../support/render'
import { buildError, getRequests, server, serveMemberCards } from '../support/server'
import {
  acceptPurchase,
  openCards,
  openPurchaseSheet,
  ORDERED_CARD,
  orderForStudio,
  PRODUCT,
  PURCHASE_PATH,
  servePurchase,
  STATUS_PATH,
} from './support'

test('without store billing, paying at the studio is the only choice', async () => {
  await openPurchaseSheet({ services: { ...createFakeServices(), billing: undefined } })

  expect(screen.getAllByRole('radio')).toHaveLength(1)
  expect(screen.getByRole('radio', { name: /^Pay at the studio/ })).toBeChecked()
})

test('an order is sent without a receipt', async () => {
  acceptPurchase(ORDERED_CARD)

  await orderForStudio()

  expect(getRequests('post', PURCHASE_PATH).map(({ body }) => body)).toEqual([
    { ...CONTACT, productId: PRODUCT.id },
  ])
})

test('an order shows what to pay and by when', async () => {
  acceptPurchase(ORDERED_CARD)

  await orderForStudio()

  expect(screen.getByText('Pay Rp 650.000 at the studio')).toBeVisible()
  expect(screen.getByText(/by 25 Jan 2027/)).toBeVisible()
})

test.each([
  [409, 'card_product_withdrawn', /no longer on sale/],
  [429, 'rate_limited', /a lot of orders/],
])('the sheet explains a %i %s, which is not repeated', async (status, code, message) => {
  server.onPost(PURCHASE_PATH).reply(status, buildError(code))

  await orderForStudio()
  await advanceTime(5000)

  expect(screen.getByText(message)).toBeVisible()
  expect(getRequests('post', PURCHASE_PATH)).toHaveLength(1)
})

test('an unanswered order is repeated until the server confirms it', async () => {
  server.onPost(PURCHASE_PATH).timeout()
  await orderForStudio()
  expect(screen.getByText('Confirming your order…')).toBeVisible()

  acceptPurchase(ORDERED_CARD)
  await advanceTime(2000)

  expect(screen.getByText('Pay Rp 650.000 at the studio')).toBeVisible()
  expect(screen.queryByText('Confirming your order…')).toBeNull()
})

test('typed details survive closing the sheet', async () => {
  await openPurchaseSheet()
  await fillField('Name', 'Budi Santoso')

  await pressControl('Cancel')
  await pressControl('Buy Flex 5')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Budi Santoso')
})

test('a cancelled order disappears', async () => {
  serveMemberCards([ORDERED_CARD])
  server.onPost(`${STATUS_PATH}/cancel`).reply(() => [200, servePurchase('cancelled', null)])
  await openCards('mine')

  await pressControl('Cancel order')
  await pressSheetButton('Cancel order')

  expect(screen.getByText('No cards yet')).toBeVisible()
})

test('an order that was just paid cannot be cancelled', async () => {
  serveMemberCards([ORDERED_CARD])
  server.onPost(`${STATUS_PATH}/cancel`).reply(409, buildError('not_awaiting_payment'))
  await openCards('mine')

  await pressControl('Cancel order')
  await pressSheetButton('Cancel order')

  expect(screen.getByText('This card has just been paid for.')).toBeVisible()
})
