import { expect, type Page } from '@playwright/test'

import type { Account } from './AcceptanceServer'
import { waitForMatchingMail } from './mail'

const PASSWORD_LINK = /http\S+\/admin\/password\/[\w-]+/

export async function signIn(page: Page, admin: Pick<Account, 'email' | 'password'>) {
  await page.goto('/admin/sign-in')
  await fillFields(page, { Email: admin.email, Password: admin.password })
  await pressButton(page, 'Sign in', 'Sign out')
}

/** Fills text fields, which `values` names by their labels. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).fill(value)
  }
}

/** Presses a button, and waits for the page that shows `expectedText`. */
export async function pressButton(page: Page, name: string, expectedText: string) {
  await page.getByRole('button', { name, exact: true }).first().click()
  await expect(page.getByText(expectedText).first()).toBeVisible()
}

/** Follows the first link whose text contains `name`, and waits for its page. */
export async function followLink(page: Page, name: string) {
  const navigation = page.waitForEvent('load')
  await page.getByRole('link', { name }).first().click()
  await navigation
}

/** Waits for an invitation or a reset in the dev mailbox, and returns its link. */
export async function waitForPasswordLink(page: Page, email: string) {
  const mail = await waitForMatchingMail(page.request, email, ({ text }) =>
    PASSWORD_LINK.test(text),
  )
  return PASSWORD_LINK.exec(mail.text)?.[0] ?? ''
}

export async function choosePassword(page: Page, password: string) {
  await fillFields(page, { 'New password': password, 'Repeat password': password })
  await pressButton(page, 'Set password', 'Your password is set')
}
