import { test as base, expect } from '@playwright/test'

import type { PhoneSettings } from '../../dev/preview/settings'
import { LANGUAGES, type Language } from '../../src/global/i18n'
import { AcceptanceServer } from './AcceptanceServer'
import { Phone } from './Phone'

export { expect }
export type { AcceptanceServer, Phone }
export type { Account } from './AcceptanceServer'
export { decodeQrCode } from './decodeQrCode'
export { captureBackOffice } from './screenshots'

type Fixtures = {
  /** The language of the test's phones. */
  language: Language
  /** Creates records on the server, whose database is empty at the start of each test. */
  server: AcceptanceServer
  /** A fresh installation. Call `phone.launch()` once the server has the test's records. */
  phone: Phone
  /** Creates another fresh installation, also not launched. */
  createPhone: (settings?: Partial<PhoneSettings>) => Promise<Phone>
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],

  server: [
    async ({ request }, provide) => {
      const server = new AcceptanceServer(request)
      await server.reset()
      await provide(server)
    },
    { auto: true },
  ],

  createPhone: async ({ browser, language, server }, provide) => {
    const phones: Phone[] = []
    await provide(async (settings) => {
      const phone = await Phone.create(browser, { language, ...settings }, () => server.getTime())
      phones.push(phone)
      return phone
    })
    await Promise.all(phones.map(({ page }) => page.context().close()))
    expect(
      phones.flatMap(({ errors }) => errors),
      'uncaught exceptions in the app',
    ).toEqual([])
  },

  phone: async ({ createPhone }, provide) => {
    await provide(await createPhone())
  },
})

/** Declares the tests of `declareTests` once for each of the app's languages. */
export function describeInEachLanguage(declareTests: () => void) {
  for (const language of LANGUAGES) {
    test.describe(`language ${language}`, () => {
      test.use({ language })
      declareTests()
    })
  }
}
