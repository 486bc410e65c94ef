import { type APIRequestContext, expect, type Page } from '@playwright/test'

type SentMail = { html: string; id: string; subject: string; text: string }

async function listMail(request: APIRequestContext, address: string) {
  const response = await request.get('/dev/mail.json', { params: { to: address } })
  return (await response.json()) as SentMail[]
}

/** Waits for an email to `address` that satisfies `isMatch`, and returns the latest one. */
export async function waitForMatchingMail(
  request: APIRequestContext,
  address: string,
  isMatch: (mail: SentMail) => boolean,
) {
  const findMail = async () => (await listMail(request, address)).findLast(isMatch)
  await expect.poll(findMail, { message: `an email to ${address}`, timeout: 60_000 }).toBeDefined()
  return (await findMail()) as SentMail
}

/** Waits for an email to `address` whose subject contains `subject`, and returns it. */
export function waitForMail(page: Page, address: string, subject: string) {
  return waitForMatchingMail(page.request, address, (mail) => mail.subject.includes(subject))
}

/** Runs `trigger`, and returns the match of `pattern` in an email that `address` gets after it. */
export async function waitForNewMailText(
  request: APIRequestContext,
  address: string,
  pattern: RegExp,
  trigger: () => Promise<unknown>,
) {
  const earlierIds = (await listMail(request, address)).map(({ id }) => id)
  await trigger()
  const mail = await waitForMatchingMail(
    request,
    address,
    ({ id, text }) => !earlierIds.includes(id) && pattern.test(text),
  )
  return pattern.exec(mail.text)?.[0] ?? ''
}
