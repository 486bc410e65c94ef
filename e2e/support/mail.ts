import { expect, type Page } from '@playwright/test'

type SentMail = { attachments: Record<string, string>; html: string; subject: string; text: string }

/** Waits for an email to `address` whose subject contains `subject`, and returns it. */
export async function waitForMail(page: Page, address: string, subject: string) {
  let mail: SentMail
  await expect(async () => {
    const response = await page.request.get('/dev/mail.json', { params: { to: address } })
    mail = ((await response.json()) as SentMail[]).find((item) => item.subject.includes(subject))
    expect(mail, `an email about "${subject}"`).toBeDefined()
  }).toPass({ timeout: 60_000 })
  return mail
}
