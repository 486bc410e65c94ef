import type { BookingRequest } from '../../src/api/generated'
import { type AcceptanceServer, describeInEachLanguage, expect, type Phone, test } from '../support'
import { getButton, getRow, getText, goBack, joinWaitlist } from '../support/booking'
import {
  createOpenClass,
  getClientRow,
  getVerdict,
  openScanner,
  openSignIn,
  signInAsTrainer,
  submitSignIn,
} from '../support/trainer'
import { LONG_NAME } from './longNames'

async function createWeek(server: AcceptanceServer) {
  const { owner, session, studio, trainer } = await createOpenClass(server)
  const mat = await server.createService({ studioId: studio.id })
  const addClass = (title: string, time: string, values = {}) =>
    server.createClass({ ...owner, startsAt: `2027-01-${time}:00+08:00`, title, ...values })
  const createBooking = (name: string, values: Partial<BookingRequest> = {}) =>
    server.createBooking({ name, sessionId: session.id, ...values })

  const ended = await addClass('Sunrise Flow', '11T23:00')
  const later = await addClass('Splits Lab', '11T17:30')
  await addClass('Surfer Shoulders', '12T08:00', { status: 'cancelled' })
  await addClass('One-to-One Assisted', '14T11:00', { capacity: 1, type: 'private' })
  const bookings = {
    ana: await createBooking('Ana Putri', {
      guestNames: ['Sari', 'Wulan'],
      partySize: 3,
      services: [{ qty: 3, serviceId: mat.id }],
    }),
    budi: await createBooking('Budi'),
    cancelled: await createBooking('Tom Walker'),
    chloe: await createBooking('Chloé Martin', { partySize: 2 }),
    early: await createBooking(LONG_NAME, { partySize: 4, sessionId: later.id }),
    late: await createBooking('Kadek Ayu', { sessionId: ended.id }),
  }
  await server.cancelBooking(bookings.cancelled.id)
  await server.updateClass(session.id, { capacity: 6, startsAt: '2027-01-11T09:00:00+08:00' })
  await server.updateClass(ended.id, { startsAt: '2027-01-11T06:30:00+08:00' })
  return { bookings, session, trainer }
}

async function captureVerdict(phone: Phone, code: string, expectedText: string, name: string) {
  await phone.holdCode(code)
  await expect(getVerdict(phone)).toContainText(expectedText)
  await phone.capture(`trainer-scanner-${name}`)
  await phone.removeCode()
}

async function returnToRosterHome(phone: Phone) {
  await getButton(phone, phone.t('actions.close')).click()
  await goBack(phone)
}

describeInEachLanguage(() => {
  test('trainer sign-in, and a roster without classes', async ({ phone, server }) => {
    const { page, t } = phone
    const trainer = await server.createTrainer({ email: 'made@example.com' })
    await phone.launch()
    await openSignIn(phone)
    await phone.capture('trainer-sign-in')
    await submitSignIn(phone, { ...trainer, password: 'not the password' })
    await expect(getText(phone, t('trainer:signIn.errors.wrong_credentials'))).toBeVisible()
    await phone.capture('trainer-sign-in-wrong')
    await getButton(phone, t('trainer:signIn.forgotPassword')).click()
    await phone.capture('trainer-reset')
    await getButton(phone, t('trainer:reset.submit')).click()
    await expect(getText(phone, t('trainer:reset.sentTitle'))).toBeVisible()
    await phone.capture('trainer-reset-sent')
    await getButton(phone, t('trainer:reset.done')).click()

    // A route that is neither fulfilled nor aborted keeps the request pending.
    await page.route('**/trainer/roster*', () => undefined)
    await submitSignIn(phone, trainer)
    await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible()
    await phone.capture('trainer-home-loading')
    await page.route('**/trainer/roster*', (route) => route.abort())
    await phone.restart()
    await expect(getText(phone, t('errors.loadTitle'))).toBeVisible()
    await phone.capture('trainer-home-error')
    await page.unrouteAll()
    await phone.restart()
    await expect(getText(phone, t('trainer:home.emptyTitle'))).toBeVisible()
    await phone.capture('trainer-home-empty')

    await server.updateAccount(trainer.id, { active: false })
    await phone.restart()
    await expect(getText(phone, t('trainer:signIn.errors.account_disabled'))).toBeVisible()
    await phone.capture('trainer-sign-in-disabled')
  })

  test('trainer rosters', async ({ createPhone, phone, server }) => {
    const { t } = phone
    const { bookings, trainer } = await createWeek(server)
    const clientPhone = await createPhone()
    await clientPhone.launch()
    await joinWaitlist(clientPhone, 'Deep Stretch', 4)
    await phone.launch()
    await signInAsTrainer(phone, trainer)
    await getRow(phone, 'Deep Stretch').click()
    await getClientRow(phone, 'Ana Putri').click()
    await phone.capture('trainer-booking')
    await getButton(phone, t('trainer:payment.open')).click()
    await phone.capture('trainer-payment')
    await getButton(phone, t('trainer:booking.dismiss')).click()
    await getClientRow(phone, 'Chloé').click()
    await getButton(phone, t('trainer:booking.checkIn')).click()
    await expect(phone.page.getByRole('dialog')).toBeHidden()
    await phone.capture('trainer-class')
    await goBack(phone)
    await phone.capture('trainer-home')

    await phone.goOffline()
    await phone.capture('trainer-home-offline')
    await getRow(phone, 'Deep Stretch').click()
    await getClientRow(phone, 'Budi').click()
    await getButton(phone, t('trainer:booking.checkIn')).click()
    await phone.capture('trainer-class-offline')
    await getClientRow(phone, 'Budi').click()
    await phone.capture('trainer-booking-offline')
    await getButton(phone, t('trainer:booking.dismiss')).click()
    await goBack(phone)
    await getButton(phone, t('trainer:signOut.action')).click()
    await phone.capture('trainer-sign-out')
    await getButton(phone, t('trainer:signOut.cancel')).click()
    await server.cancelBooking(bookings.budi.id)
    await phone.goOnline()
    await expect(getText(phone, t('trainer:rejections.cancelled', { name: 'Budi' }))).toBeVisible()
    await phone.capture('trainer-home-rejection')
  })

  test('trainer classes that cannot be checked in to', async ({ phone, server }) => {
    const { t } = phone
    const { session, trainer } = await createWeek(server)
    await phone.launch()
    await signInAsTrainer(phone, trainer)
    await getRow(phone, 'Splits Lab').click()
    await getClientRow(phone, LONG_NAME).click()
    await phone.capture('trainer-booking-early')
    await getButton(phone, t('trainer:booking.dismiss')).click()
    await goBack(phone)
    await getRow(phone, 'Surfer Shoulders').click()
    await phone.capture('trainer-class-cancelled')
    await goBack(phone)
    await getRow(phone, 'One-to-One').click()
    await phone.capture('trainer-class-empty')
    await goBack(phone)
    await getRow(phone, 'Deep Stretch').click()
    await phone.goOffline()
    await server.updateClass(session.id, { trainerId: (await server.createTrainer()).id })
    await phone.goOnline()
    await expect(getText(phone, t('trainer:roster.missingTitle'))).toBeVisible()
    await phone.capture('trainer-class-missing')
  })

  test('trainer scanner', async ({ phone, server }) => {
    const { t } = phone
    const { bookings, trainer } = await createWeek(server)
    const getTitle = (
      result: 'cancelled' | 'too_early' | 'too_late' | 'unknown_ticket' | 'wrong_class',
    ) => t(`trainer:results.${result}`)
    await phone.launch()
    await signInAsTrainer(phone, trainer)
    await openScanner(phone, 'Deep Stretch')
    await getButton(phone, t('trainer:scanner.torchOn')).click()
    await expect(getVerdict(phone)).toContainText(t('trainer:scanner.prompt'))
    await phone.capture('trainer-scanner')
    await getButton(phone, t('trainer:scanner.torchOff')).click()
    const checkedIn = t('trainer:results.checked_in', { name: 'Ana', size: 3 })
    await captureVerdict(phone, bookings.ana.code, checkedIn, 'checked-in')
    await captureVerdict(phone, bookings.early.code, getTitle('wrong_class'), 'wrong-class')
    await captureVerdict(phone, bookings.cancelled.code, getTitle('cancelled'), 'cancelled')
    await captureVerdict(phone, 'https://example.com', getTitle('unknown_ticket'), 'unknown')
    const repeated = t('trainer:results.already_checked_in', { time: '' })
    await captureVerdict(phone, bookings.ana.code, repeated, 'already-checked-in')
    await phone.goOffline()
    await captureVerdict(phone, 'A'.repeat(21), getTitle('unknown_ticket'), 'unknown-offline')
    await phone.goOnline()
    await returnToRosterHome(phone)
    await openScanner(phone, 'Splits Lab')
    await captureVerdict(phone, bookings.early.code, getTitle('too_early'), 'too-early')
    await returnToRosterHome(phone)
    await openScanner(phone, 'Sunrise Flow')
    await captureVerdict(phone, bookings.late.code, getTitle('too_late'), 'too-late')
  })

  test('trainer scanner without a camera', async ({ phone, server }) => {
    const { page, t } = phone
    const { trainer } = await createOpenClass(server)
    await phone.launch()
    await signInAsTrainer(phone, trainer)
    await phone.updateSettings({ cameraPermission: 'denied' })
    await openScanner(phone, 'Deep Stretch')
    await expect(getText(phone, t('trainer:scanner.denied.title'))).toBeVisible()
    await phone.capture('trainer-scanner-denied')
    await returnToRosterHome(phone)
    await phone.updateSettings({ camera: 'missing', cameraPermission: 'granted' })
    await openScanner(phone, 'Deep Stretch')
    await phone.capture('trainer-scanner-no-camera')
    await returnToRosterHome(phone)
    await phone.updateSettings({ camera: 'present' })
    await openScanner(phone, 'Deep Stretch')
    await expect(getButton(phone, t('trainer:scanner.torchOn'))).toBeVisible()
    await page.evaluate(() =>
      window.phoneControls.fakes.camera.scannerProps?.onError?.(new Error('Camera in use')),
    )
    await phone.capture('trainer-scanner-failed')
  })
})
