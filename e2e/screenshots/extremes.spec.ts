import { type AcceptanceServer, expect, test } from '../support'
import {
  confirmBooking,
  CONTACT,
  fillContact,
  getButton,
  getRow,
  getText,
  goBack,
  launchAndRegister,
  openClass,
  openTab,
} from '../support/booking'
import { getActiveCards, openCardsView, openPurchaseSheet } from '../support/cards'
import { createThread } from '../support/inbox'
import { getClientRow, getVerdict, openSignIn, submitSignIn } from '../support/trainer'
import {
  LONG_CLASS_TITLE,
  LONG_GUEST_NAME,
  LONG_NAME,
  LONG_PACKAGE_NAME,
  LONG_SERVICE_NAME,
  LONG_STUDIO_NAME,
} from './longNames'

const CASES = [
  { prefix: 'long-names', textSize: 'default' },
  { prefix: 'large-text', textSize: 'large' },
] as const

/** Creates a class that is open for both booking and check-in, with long names throughout. */
async function createLongNamedClass(server: AcceptanceServer) {
  const { id: studioId } = await server.createStudio({ name: LONG_STUDIO_NAME })
  await server.createStudio({ name: 'Uluwatu' })
  const service = await server.createService({ name: LONG_SERVICE_NAME, studioId })
  const trainer = await server.createTrainer({ name: LONG_NAME })
  const session = await server.createClass({
    price: 1_250_000,
    startsAt: await server.getTimeInMinutes(25),
    studioId,
    title: LONG_CLASS_TITLE,
    trainerId: trainer.id,
  })
  return { service, session, studioId, trainer }
}

// Indonesian has the longer texts.
test.use({ language: 'id' })

for (const { prefix, textSize } of CASES) {
  test(`${prefix}: booking`, async ({ createPhone, server }) => {
    await createLongNamedClass(server)
    const phone = await createPhone({ textSize })
    const { page, t } = phone
    await launchAndRegister(phone)
    await server.createMemberCard({ credits: 2, name: LONG_PACKAGE_NAME })
    await phone.restart()
    await page.getByRole('tab', { name: LONG_STUDIO_NAME }).click()
    await expect(getRow(phone, LONG_CLASS_TITLE)).toBeVisible()
    await phone.capture(`${prefix}-schedule`)

    await openClass(phone, LONG_CLASS_TITLE, 3)
    await phone.capture(`${prefix}-class`, getText(phone, t('booking:trainer')))
    await page.getByRole('checkbox').click()
    await phone.capture(`${prefix}-class-options`, getText(phone, t('booking:extras')))
    await getButton(phone, t('booking:book')).click()
    await fillContact(phone, { ...CONTACT, name: LONG_NAME })
    await phone.capture(`${prefix}-details`, getText(phone, t('contact.name')))
    await phone.capture(`${prefix}-details-price`, getText(phone, /× 1$/))
    await confirmBooking(phone)
    await phone.capture(`${prefix}-ticket`, getText(phone, t('tickets:facts.party')))
    await phone.capture(`${prefix}-ticket-actions`, getButton(phone, t('tickets:directions')))
    await getButton(phone, t('tickets:cancel.action')).click()
    await phone.capture(`${prefix}-ticket-cancel-sheet`)
    await getButton(phone, t('tickets:cancel.keep')).click()
    await goBack(phone)
    await openTab(phone, 'Tickets')
    await phone.goOffline()
    await phone.capture(`${prefix}-tickets`)
  })

  test(`${prefix}: cards and inbox`, async ({ createPhone, server }) => {
    const { service, studioId } = await createLongNamedClass(server)
    const terms = { includedServiceIds: [service.id], name: LONG_PACKAGE_NAME, price: 12_500_000 }
    const phone = await createPhone({ textSize })
    await launchAndRegister(phone)
    // This also creates the card's package.
    await server.createMemberCard(terms)
    const thread = await createThread(server, { studioId })
    await thread.addText('client', 'Boleh ikut kelas ini?')
    await thread.addVoice({ transcript: 'Boleh, sampai jumpa!', transcriptState: 'ready' })
    await phone.restart()

    await openCardsView(phone, 'mine')
    await expect(getActiveCards(phone)).toBeVisible()
    await phone.capture(`${prefix}-my-cards`)
    await openCardsView(phone, 'packages')
    await expect(getText(phone, phone.t('cards:buy'))).toBeVisible()
    await phone.capture(`${prefix}-card-packages`)
    await openPurchaseSheet(phone, LONG_PACKAGE_NAME)
    await phone.capture(`${prefix}-purchase`)
    await getButton(phone, phone.t('actions.cancel')).click()

    await openTab(phone, 'Inbox')
    await expect(getRow(phone, phone.t('inbox:voice.label'))).toBeVisible()
    await phone.capture(`${prefix}-inbox`)
    await getRow(phone, LONG_STUDIO_NAME).click()
    await expect(getButton(phone, phone.t('inbox:voice.play'))).toBeVisible()
    await phone.capture(`${prefix}-chat`)
  })

  test(`${prefix}: trainer`, async ({ createPhone, server }) => {
    const { service, session, trainer } = await createLongNamedClass(server)
    const booking = await server.createBooking({
      guestNames: [LONG_GUEST_NAME],
      name: LONG_NAME,
      partySize: 3,
      services: [{ qty: 3, serviceId: service.id }],
      sessionId: session.id,
    })
    const phone = await createPhone({ textSize })
    const { t } = phone
    await phone.launch()
    await openSignIn(phone)
    await phone.capture(`${prefix}-trainer-sign-in`)
    await submitSignIn(phone, trainer)
    await expect(getButton(phone, t('trainer:signOut.action'))).toBeVisible()
    await phone.capture(`${prefix}-trainer-home`, getRow(phone, LONG_CLASS_TITLE))

    await getRow(phone, LONG_CLASS_TITLE).click()
    await phone.capture(`${prefix}-trainer-class`)
    await getClientRow(phone, LONG_NAME).click()
    await phone.capture(`${prefix}-trainer-booking`)
    await getButton(phone, t('trainer:payment.open')).click()
    await phone.capture(`${prefix}-trainer-payment`, phone.page.getByRole('radiogroup'))
    await getButton(phone, t('trainer:booking.dismiss')).click()

    await getButton(phone, t('trainer:roster.scan')).click()
    await phone.holdCode(booking.code)
    await expect(getVerdict(phone)).toContainText(LONG_NAME)
    await phone.capture(`${prefix}-trainer-scanner`)
  })
}
