import type { APIRequestContext } from '@playwright/test'

import type { AcceptanceServer } from './AcceptanceServer'
import { CONTACT, fillContact, getButton } from './booking'
import { waitForNewMailText } from './mail'
import type { Phone } from './Phone'

export async function openCardsView(phone: Phone, view: 'mine' | 'packages') {
  await phone.page.getByRole('tab', { name: phone.t('tabs.Cards'), exact: true }).click()
  await phone.page.getByRole('tab', { name: phone.t(`cards:views.${view}`) }).click()
}

export async function openPurchaseSheet(phone: Phone, name: string) {
  await openCardsView(phone, 'packages')
  await getButton(phone, phone.t('cards:buyNamed', { name })).click()
}

/** Buys through the store's checkout, whose result the phone's `billing` setting decides. */
export async function payInStore(phone: Phone, name: string) {
  await openPurchaseSheet(phone, name)
  await fillContact(phone)
  await phone.page
    .getByRole('button', { name: phone.t('cards:purchase.pay', { price: '' }) })
    .click()
}

export async function orderForStudio(phone: Phone, name: string) {
  await openPurchaseSheet(phone, name)
  await fillContact(phone)
  await phone.page
    .getByRole('radio', { name: phone.t('cards:purchase.methods.studio.label') })
    .click()
  await getButton(phone, phone.t('cards:purchase.order')).click()
}

/** Finds the cards that can pay for a class. */
export function getActiveCards({ page, t }: Phone) {
  return page.getByRole('button', { name: t('cards:history.title') })
}

/** Ends every delayed store payment at once. */
export function settleStorePayments(server: AcceptanceServer, state: 'declined' | 'purchased') {
  return server.send('POST', `/store-purchases/settle?state=${state}`)
}

/** Submits the email form of the Restore screen, and returns the mailed code. */
export async function requestRestoreCode(phone: Phone, request: APIRequestContext) {
  const { page, t } = phone
  await page.getByRole('textbox', { name: t('contact.email') }).fill(CONTACT.email)
  const codeLine = await waitForNewMailText(request, CONTACT.email, /^\s*\d{6}\s*$/m, () =>
    getButton(phone, t('cards:restore.email.submit')).click(),
  )
  return codeLine.trim()
}

export async function submitRestoreCode(phone: Phone, code: string) {
  await phone.page.getByRole('textbox', { name: phone.t('cards:restore.code.label') }).fill(code)
  await getButton(phone, phone.t('cards:restore.code.submit')).click()
}
