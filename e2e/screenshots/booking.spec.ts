import { describeInEachLanguage, expect, test } from '../support'
import {
  confirmBooking,
  fillContact,
  getButton,
  getRow,
  getText,
  goBack,
  joinWaitlist,
  launchAndRegister,
  openClass,
  openTab,
} from '../support/booking'
import { createClientTimetable } from './createClientTimetable'

describeInEachLanguage(() => {
  test('booking with a card, then changing and cancelling', async ({ phone, server }) => {
    const { page, t } = phone
    const { mat } = await createClientTimetable(server)
    await launchAndRegister(phone)
    await server.createMemberCard({ credits: 2, includedServiceIds: [mat.id] })
    await phone.restart()

    await openClass(phone, 'Deep Stretch', 3)
    await page.getByRole('checkbox', { name: 'Mat' }).click()
    await phone.capture('class')
    await getButton(phone, t('booking:book')).click()
    await fillContact(phone)
    await phone.capture('details')
    await confirmBooking(phone)
    await phone.capture('ticket')

    await getButton(phone, t('tickets:change.action')).click()
    await phone.capture('change-sheet')
    await getButton(phone, t('tickets:change.move')).click()
    await phone.capture('change-move')
    await getRow(phone, 'Little Benders').click()
    await phone.capture('change-class')
    await getButton(phone, t('booking:change.continue')).click()
    await phone.capture('change-review')

    await phone.restart()
    await openTab(phone, 'Tickets')
    await getRow(phone, 'Deep Stretch').click()
    await getButton(phone, t('tickets:cancel.action')).click()
    await phone.capture('ticket-cancel-sheet')
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('tickets:cancel.action') })
      .click()
    await expect(getText(phone, t('tickets:invalid.cancelledByClient'))).toBeVisible()
    await phone.capture('ticket-cancelled')
  })

  test('booking that fails', async ({ phone, server }) => {
    const { page, t } = phone
    const { deepStretch } = await createClientTimetable(server)
    await phone.launch()
    await openClass(phone, 'Deep Stretch', 3)
    await getButton(phone, t('booking:book')).click()
    await fillContact(phone, { email: 'ana@', name: 'A', phone: '12ab' })
    await getButton(phone, t('booking:confirm')).click()
    await phone.capture('details-invalid')

    await fillContact(phone)
    await server.createBooking({ partySize: 3, sessionId: deepStretch.id })
    await getButton(phone, t('booking:confirm')).click()
    await expect(getText(phone, t('booking:onlySpotsLeft', { count: 2 }))).toBeVisible()
    await phone.capture('class-only-2-spots')

    await getButton(phone, t('booking:book')).click()
    await phone.updateSettings({ network: 'unreachable' })
    await getButton(phone, t('booking:confirm')).click()
    await expect(getButton(phone, t('actions.retry'))).toBeVisible()
    await phone.capture('details-unanswered')

    await phone.restart()
    await phone.capture('schedule-unreachable')
    await openTab(phone, 'Tickets')
    await phone.capture('tickets-pending')
    await openTab(phone, 'Schedule')
    await openClass(phone, 'Little Benders')
    await getButton(phone, t('booking:book')).click()
    await expect(page.getByRole('heading', { name: t('booking:pending.title') })).toBeVisible()
    await phone.capture('details-earlier-booking-pending')
  })

  test('waitlist', async ({ phone, server }) => {
    const { t } = phone
    const { fillingBooking } = await createClientTimetable(server)
    await phone.launch()
    await openClass(phone, 'Splits Lab')
    await phone.capture('class-full')
    await getButton(phone, t('waitlist:join')).click()
    await phone.capture('waitlist-join')
    await goBack(phone)
    await goBack(phone)

    await joinWaitlist(phone, 'Splits Lab', 2)
    await phone.capture('waitlist-position')
    await getButton(phone, t('waitlist:leave.action')).click()
    await phone.capture('waitlist-leave-sheet')

    await server.cancelBooking(fillingBooking.id)
    await phone.restart()
    await openClass(phone, 'Splits Lab')
    await expect(getButton(phone, t('waitlist:accept'))).toBeVisible()
    await phone.capture('class-offer')
    await goBack(phone)
    await openTab(phone, 'Tickets')
    await phone.capture('waitlist-offer')
  })
})
