import { describeInEachLanguage, expect, test } from '../support'
import { bookClass, CONTACT, getText } from '../support/booking'
import { waitForMail } from '../support/mail'
import { capturePage, PHONE_SIZE, SMALL_PHONE_SIZE } from '../support/screenshots'

const SIZES = [PHONE_SIZE, SMALL_PHONE_SIZE]
const SUBJECTS = {
  en: { cancelled: 'Booking cancelled', confirmed: 'Booking confirmed' },
  id: { cancelled: 'Pesanan dibatalkan', confirmed: 'Pesanan terkonfirmasi' },
}

describeInEachLanguage(() => {
  test('notification hint', async ({ createPhone, server }) => {
    await server.createClass()
    const phone = await createPhone({ promptResult: 'denied' })
    await phone.launch()
    await bookClass(phone, 'Deep Stretch')

    const hint = getText(phone, phone.t('push:hint.message'))
    await expect(hint).toBeVisible()
    await phone.capture('ticket-notifications-off', hint)
  })

  test('booking emails', async ({ language, page, phone, server }) => {
    await server.createClass()
    await phone.launch()
    await bookClass(phone, 'Deep Stretch', 2)
    await server.cancelBooking((await server.listBookings())[0].id)

    for (const [name, subject] of Object.entries(SUBJECTS[language])) {
      await page.setContent((await waitForMail(page, CONTACT.email, subject)).html)
      await expect(page.getByText('Deep Stretch')).toBeVisible()
      await capturePage(page, `email-booking-${name}`, {
        fullPage: true,
        group: language,
        sizes: SIZES,
      })
    }
  })
})
