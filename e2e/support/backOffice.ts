import { expect, type Page } from '@playwright/test'

import type { Account } from './AcceptanceServer'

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
  let link = ''
  await expect
    .poll(
      async () => {
        const response = await page.request.get('/dev/mail.json', { params: { to: email } })
        const messages = (await response.json()) as { text: string }[]
        return (link =
          /http\S+\/admin\/password\/[\w-]+/.exec(messages.at(-1)?.text ?? '')?.[0] ?? '')
      },
      { message: `a password link for ${email}`, timeout: 60_000 },
    )
    .not.toBe('')
  return link
}

export async function choosePassword(page: Page, password: string) {
  await fillFields(page, { 'New password': password, 'Repeat password': password })
  await pressButton(page, 'Set password', 'Your password is set')
}
