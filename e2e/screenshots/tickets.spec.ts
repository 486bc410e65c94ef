import { describeInEachLanguage, expect, test } from '../support'
import {
  bookClass,
  confirmBooking,
  CONTACT,
  fillContact,
  getButton,
  getRow,
  getText,
  goBack,
  openClass,
  openTab,
} from '../support/booking'
import { createClientTimetable } from './createClientTimetable'
import { LONG_GUEST_NAME, LONG_NAME } from './longNames'

describeInEachLanguage(() => {
  test('tickets', async ({ phone, server }) => {
    const { page, t } = phone
    const { deepStretch, kidsClass } = await createClientTimetable(server)
    await phone.launch()
    await openTab(phone, 'Tickets')
    await expect(getText(phone, t('tickets:empty.all.title'))).toBeVisible()
    await phone.capture('tickets-empty')

    await openTab(phone, 'Schedule')
    await bookClass(phone, 'Deep Stretch', 3)
    await goBack(phone)
    await openClass(phone, 'Little Benders', 2)
    await getButton(phone, t('booking:book')).click()
    await fillContact(phone, { ...CONTACT, name: LONG_NAME })
    await page.getByLabel(`${t('booking:children.field')} 1`).fill(LONG_GUEST_NAME)
    await phone.capture('details-kids')
    await confirmBooking(phone)
    await goBack(phone)
    await bookClass(phone, 'One-to-One Assisted')
    await server.cancelBooking((await server.listBookings()).at(-1).id)
    await server.updateClass(kidsClass.id, { startsAt: '2027-01-16T10:00:00+08:00' })

    await phone.restart()
    await openTab(phone, 'Tickets')
    await expect(getText(phone, t('tickets:newTime'))).toBeVisible()
    await phone.capture('tickets')
    await phone.goOffline()
    await phone.capture('tickets-offline')
    await getRow(phone, 'Little Benders').click()
    await phone.capture('ticket-rescheduled')
    await phone.capture('ticket-actions-offline', getText(phone, t('tickets:offlineActions')))

    await server.updateClass(deepStretch.id, { startsAt: '2027-01-04T11:00:00+08:00' })
    await phone.goOnline()
    await goBack(phone)
    await page.getByRole('tab', { name: t('tickets:views.past') }).click()
    await expect(getRow(phone, 'Deep Stretch')).toBeVisible()
    await phone.capture('tickets-past')
    await getRow(phone, 'Deep Stretch').click()
    await phone.capture('ticket-past')
  })

  test('ticket states', async ({ phone, server }) => {
    const { page, t } = phone
    await createClientTimetable(server)
    await phone.launch()
    await bookClass(phone, 'Deep Stretch', 2)
    const booking = (await server.listBookings()).at(-1)

    async function reopenTicket(bookingPage) {
      const json = { items: [], movedBookingIds: [], nextCursor: null, ...bookingPage }
      await page.route('**/bookings', async (route) =>
        route.fulfill({ json, response: await route.fetch() }),
      )
      await phone.restart()
      await openTab(phone, 'Tickets')
      await getRow(phone, 'Deep Stretch').click()
    }

    await reopenTicket({ items: [{ ...booking, amountDue: 0, status: 'checked_in' }] })
    await expect(getText(phone, t('tickets:nothingToPay'))).toBeVisible()
    await phone.capture('ticket-checked-in')

    const session = { ...booking.session, status: 'cancelled' }
    const cancellation = { amountDue: -300_000, cancelledBy: 'studio', status: 'cancelled' }
    await reopenTicket({ items: [{ ...booking, ...cancellation, session }] })
    await expect(getText(phone, t('tickets:invalid.classCancelled'))).toBeVisible()
    await phone.capture('ticket-class-cancelled')

    await reopenTicket({ movedBookingIds: [booking.id] })
    await expect(getText(phone, t('tickets:invalid.moved'))).toBeVisible()
    await phone.capture('ticket-moved')

    const data = {
      bookingId: 'unknown',
      notificationId: 'unknown-booking',
      type: 'booking_confirmed',
    }
    await phone.openPush({ body: '', data, title: '' })
    await expect(getText(phone, t('tickets:missing.title'))).toBeVisible()
    await phone.capture('ticket-missing')
    await page.unrouteAll({ behavior: 'ignoreErrors' })
  })
})
