import { expect } from '@playwright/test'

import type { AcceptanceServer, Account } from './AcceptanceServer'
import { getButton, getRow } from './booking'
import type { Phone } from './Phone'

/** Longer than the gap after which the scanner takes a code as shown again. */
const CODE_ABSENCE_MS = 2000

/** Creates a trainer's class that starts in 25 minutes, so check-in is open. */
export async function createOpenClass(server: AcceptanceServer) {
  const studio = await server.createStudio()
  const trainer = await server.createTrainer({ email: 'made@example.com' })
  const owner = { studioId: studio.id, trainerId: trainer.id }
  const session = await server.createClass({
    ...owner,
    startsAt: await server.getTimeInMinutes(25),
  })
  return { owner, session, studio, trainer }
}

export function openSignIn(phone: Phone) {
  return getButton(phone, phone.t('schedule:trainerSignIn')).click()
}

export async function submitSignIn(phone: Phone, account: Pick<Account, 'email' | 'password'>) {
  const { page, t } = phone
  await page.getByLabel(t('contact.email'), { exact: true }).fill(account.email)
  await page.getByLabel(t('trainer:signIn.password'), { exact: true }).fill(account.password)
  await getButton(phone, t('trainer:signIn.submit')).click()
}

/** Goes from Schedule to Roster home. */
export async function signInAsTrainer(phone: Phone, account: Pick<Account, 'email' | 'password'>) {
  await openSignIn(phone)
  await submitSignIn(phone, account)
  await expect(getButton(phone, phone.t('trainer:signOut.action'))).toBeVisible()
}

/** Goes from Roster home to the scanner of a class. */
export async function openScanner(phone: Phone, title: string) {
  await getRow(phone, title).click()
  await getButton(phone, phone.t('trainer:roster.scan')).click()
}

/** Finds the part of a roster row that opens its booking. */
export function getClientRow({ page }: Phone, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) })
}

export function getVerdict({ page }: Phone) {
  return page.getByTestId('verdict-panel')
}

export async function showCodeAgain(phone: Phone, code: string) {
  await phone.page.clock.fastForward(CODE_ABSENCE_MS)
  await phone.showCode(code)
}

/** Waits until the app has written `text` to its storage, so that a restart keeps it. */
export async function waitForStoredText({ page }: Phone, text: string) {
  await page.waitForFunction(
    (value) => Object.values(localStorage).some((item) => String(item).includes(value)),
    text,
  )
}
