import type { APIRequestContext } from '@playwright/test'

import { expect, type Phone, test } from '../support'
import { signIn } from '../support/backOffice'
import {
  bookClass,
  confirmBooking,
  CONTACT,
  getButton,
  getRow,
  getText,
  goBack,
  openClass,
  openTab,
} from '../support/booking'
import {
  getActiveCards,
  openCardsView,
  openPurchaseSheet,
  orderForStudio,
  payInStore,
  requestRestoreCode,
  settleStorePayments,
  submitRestoreCode,
} from '../support/cards'
import { waitForMail } from '../support/mail'

async function restoreRecords(phone: Phone, request: APIRequestContext) {
  await openCardsView(phone, 'mine')
  await getButton(phone, 'Find my cards and tickets').click()
  await submitRestoreCode(phone, await requestRestoreCode(phone, request))
}

/** Pays with a delayed receipt, and waits until the server has it. */
async function startDelayedPayment(phone: Phone) {
  await phone.launch()
  await phone.updateSettings({ billing: 'delay' })
  const poll = phone.page.waitForResponse(/\/cards\/purchase\/\w+$/)
  await payInStore(phone, 'Flex 5')
  await poll
}

test.beforeEach(async ({ server }) => {
  await server.createCardProduct({ credits: 5, name: 'Flex 5' })
})

test('acceptance 12: a bought card of 5 credits pays for a party of 2 and keeps 3', async ({
  phone,
  server,
}) => {
  await server.createClass()
  await phone.launch()
  await payInStore(phone, 'Flex 5')
  await expect(getActiveCards(phone)).toContainText('5 of 5 credits left')

  await openTab(phone, 'Schedule')
  await openClass(phone, 'Deep Stretch', 2)
  await getButton(phone, 'Book').click()
  await expect(phone.page.getByRole('switch', { name: 'Use my Flex 5 card' })).toBeChecked()
  await expect(getText(phone, 'Class × 2, with card').locator('..')).toContainText('Rp 0')
  await confirmBooking(phone)
  await goBack(phone)
  await openCardsView(phone, 'mine')

  await expect(getActiveCards(phone)).toContainText('3 of 5 credits left')
  expect(await server.listBookings()).toMatchObject([{ creditsUsed: 2, partySize: 2, total: 0 }])
})

test('a cancellation returns the credits, and the history shows it', async ({ phone, server }) => {
  await server.createClass()
  await phone.launch()
  await payInStore(phone, 'Flex 5')
  await expect(getActiveCards(phone)).toBeVisible()
  await openTab(phone, 'Schedule')
  await bookClass(phone, 'Deep Stretch', 2)

  await getButton(phone, 'Cancel booking').click()
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click()
  await goBack(phone)
  await openCardsView(phone, 'mine')
  await expect(getActiveCards(phone)).toContainText('5 of 5 credits left')
  await getActiveCards(phone).click()

  await expect(phone.page.getByRole('dialog')).toContainText(
    /Booking cancelled.*\+2.*Booked.*−2.*Card bought.*\+5/,
  )
})

test('a paid card is confirmed by an emailed receipt', async ({ page, phone }) => {
  await phone.launch()

  await payInStore(phone, 'Flex 5')

  const mail = await waitForMail(page, CONTACT.email, 'Your receipt for Flex 5')
  expect(mail.text).toContain('650.000')
})

test('a declined payment says so and leaves no card', async ({ phone }) => {
  await phone.launch()
  await phone.updateSettings({ billing: 'decline' })

  await payInStore(phone, 'Flex 5')

  await expect(getText(phone, 'Payment declined')).toBeVisible()
  await getButton(phone, 'Dismiss').click()
  await expect(getText(phone, 'No cards yet')).toBeVisible()
})

test('a delayed payment is checked for 60 seconds, then resolves by itself', async ({
  phone,
  server,
}) => {
  await startDelayedPayment(phone)
  await expect(getText(phone, 'Checking payment…')).toBeVisible()

  await phone.page.clock.fastForward(60_000)
  await expect(getText(phone, 'Payment pending')).toBeVisible()
  await settleStorePayments(server, 'purchased')

  await expect(getActiveCards(phone)).toContainText('5 of 5 credits left')
  await expect(getText(phone, 'Payment pending')).toBeHidden()
})

test('a payment that settles with the app closed is one active card at the next launch', async ({
  phone,
  server,
}) => {
  await startDelayedPayment(phone)
  await phone.page.goto('about:blank')

  await settleStorePayments(server, 'purchased')
  await phone.launch()
  await openCardsView(phone, 'mine')

  await expect(getActiveCards(phone)).toHaveCount(1)
  await expect(getText(phone, 'Checking payment…')).toBeHidden()
})

test('a receipt that never reached the server is sent after a restart', async ({ phone }) => {
  await phone.launch()
  await phone.page.route('**/cards/purchase', (route) => route.abort())
  const failure = phone.page.waitForEvent('requestfailed', (request) => request.method() === 'POST')
  await payInStore(phone, 'Flex 5')
  await failure
  await phone.page.goto('about:blank')
  await phone.page.unrouteAll()

  await phone.launch()
  await openCardsView(phone, 'mine')

  await expect(getActiveCards(phone)).toHaveCount(1)
})

test('without store billing, paying at the studio is the only choice', async ({ createPhone }) => {
  const phone = await createPhone({ billing: 'unbound' })
  await phone.launch()

  await openPurchaseSheet(phone, 'Flex 5')

  await expect(phone.page.getByRole('radio')).toHaveText([/Pay at the studio/])
})

test('a card ordered in the app becomes active when the desk records its payment', async ({
  createPhone,
  page,
  server,
}) => {
  await server.createStudio()
  const phone = await createPhone({ billing: 'unbound' })
  await phone.launch()
  await orderForStudio(phone, 'Flex 5')
  await expect(getText(phone, /Pay Rp.650\.000 at the studio/)).toBeVisible()

  await signIn(page, await server.createAdmin({ role: 'front_desk' }))
  await page.getByRole('link', { name: 'Member cards' }).click()
  await page.getByRole('link', { name: CONTACT.name }).click()
  await page.getByLabel('QRIS').check()
  await page.getByRole('button', { name: 'Record payment' }).click()

  await expect(getActiveCards(phone)).toContainText('5 of 5 credits left')
})

test('restore brings cards and upcoming tickets to a new phone', async ({
  createPhone,
  phone: oldPhone,
  request,
  server,
}) => {
  await server.createClass()
  await oldPhone.launch()
  await payInStore(oldPhone, 'Flex 5')
  await expect(getActiveCards(oldPhone)).toBeVisible()
  await openTab(oldPhone, 'Schedule')
  await bookClass(oldPhone, 'Deep Stretch')
  const ticketCode = await oldPhone.readQrCode()
  const newPhone = await createPhone()
  await newPhone.launch()

  await restoreRecords(newPhone, request)

  await getButton(newPhone, 'See my cards').click()
  await expect(getActiveCards(newPhone)).toContainText('4 of 5 credits left')
  await openTab(newPhone, 'Tickets')
  await getRow(newPhone, 'Deep Stretch').click()
  expect(await newPhone.readQrCode()).toBe(ticketCode)
  await expect(getText(oldPhone, 'Moved to another phone')).toBeVisible()
})

test('a card sold at the desk reaches the phone through restore', async ({
  page,
  phone,
  request,
  server,
}) => {
  await server.createStudio()
  await signIn(page, await server.createAdmin({ role: 'front_desk' }))
  await page.goto('/admin/member-cards/new')
  await page.getByLabel('Flex 5').check()
  await page.getByLabel('Name').fill(CONTACT.name)
  await page.getByLabel('Phone').fill(CONTACT.phone)
  await page.getByLabel('Email').fill(CONTACT.email)
  await page.getByLabel('Cash').check()
  await page.getByRole('button', { name: 'Record sale' }).click()
  await expect(page.getByText('Flex 5 sold for Rp 650.000')).toBeVisible()
  await phone.launch()

  await restoreRecords(phone, request)

  await getButton(phone, 'See my cards').click()
  await expect(getActiveCards(phone)).toContainText('5 of 5 credits left')
})
