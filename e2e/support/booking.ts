import { expect } from '@playwright/test'

import type { Phone } from './Phone'

export const CONTACT = { name: 'Ana Putri', phone: '081234567890', email: 'ana@example.com' }

export function getButton({ page }: Phone, name: string) {
  return page.getByRole('button', { name, exact: true })
}

/** Finds text on the screen in front. The screens behind it stay in the page. */
export function getText({ page }: Phone, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

/** Finds the row of a class or a ticket. */
export function getRow({ page }: Phone, title: string) {
  return page.getByRole('button', { name: title })
}

export function openTab(phone: Phone, name: 'Cards' | 'Inbox' | 'Schedule' | 'Tickets') {
  return phone.page.getByRole('tab', { name: phone.t(`tabs.${name}`) }).click()
}

export function goBack(phone: Phone) {
  return getButton(phone, phone.t('actions.back')).click()
}

export function getIncreaseButton(phone: Phone) {
  return getButton(phone, phone.t('stepper.increase', { label: phone.t('booking:party.size') }))
}

/** Opens a class from the schedule, and raises its party size from 1 to `partySize`. */
export async function openClass(phone: Phone, title: string, partySize = 1) {
  await getRow(phone, title).click()
  for (let size = 1; size < partySize; size += 1) {
    await getIncreaseButton(phone).click()
  }
}

export async function fillContact({ page, t }: Phone, contact = CONTACT) {
  for (const field of ['name', 'phone', 'email'] as const) {
    await page
      .getByRole('textbox', { name: t(`contact.${field}`), exact: true })
      .fill(contact[field])
  }
}

/** Presses Confirm, and waits for the ticket. */
export async function confirmBooking(phone: Phone) {
  await getButton(phone, phone.t('booking:confirm')).click()
  await expect(phone.page.getByRole('img', { name: phone.t('tickets:qrCode') })).toBeVisible()
}

/** Books a class of the schedule's selected day, and ends on its ticket. */
export async function bookClass(phone: Phone, title: string, partySize = 1) {
  await openClass(phone, title, partySize)
  await getButton(phone, phone.t('booking:book')).click()
  await fillContact(phone)
  await confirmBooking(phone)
}

/** Joins the waitlist of a full class of the schedule's selected day, and ends on Tickets. */
export async function joinWaitlist(phone: Phone, title: string, partySize = 1) {
  await openClass(phone, title, partySize)
  await getButton(phone, phone.t('waitlist:join')).click()
  await fillContact(phone)
  await getButton(phone, phone.t('waitlist:confirm')).click()
  await expect(getButton(phone, phone.t('waitlist:leave.action'))).toBeVisible()
}

/** Launches a fresh installation, and waits until it is a device that can own a card. */
export async function launchAndRegister(phone: Phone) {
  const firstClientCall = phone.page.waitForResponse(
    (response) => response.url().endsWith('/bookings') && response.ok(),
  )
  await phone.launch()
  await firstClientCall
}
