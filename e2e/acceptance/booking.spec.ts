import { expect, test } from '../support'
import {
  bookClass,
  confirmBooking,
  CONTACT,
  fillContact,
  getButton,
  getIncreaseButton,
  getRow,
  getText,
  goBack,
  openClass,
  openTab,
} from '../support/booking'

test('acceptance 1: a fresh install shows the free spots and no tickets', async ({
  phone,
  server,
}) => {
  await server.createClass({ capacity: 5 })

  await phone.launch()

  await expect(getRow(phone, 'Deep Stretch')).toContainText('5 spots')
  await openTab(phone, 'Tickets')
  await expect(getText(phone, 'No bookings yet')).toBeVisible()
})

test('acceptance 2: a party of 3 with 3 mats gets a QR ticket and takes 3 spots', async ({
  phone,
  server,
}) => {
  const { studioId } = await server.createClass({ capacity: 5 })
  await server.createService({ studioId })
  await phone.launch()

  await openClass(phone, 'Deep Stretch', 3)
  await phone.page.getByRole('checkbox', { name: 'Mat' }).click()
  await getButton(phone, 'Book').click()
  await fillContact(phone)
  await confirmBooking(phone)

  const bookings = await server.listBookings()
  expect(bookings).toMatchObject([{ partySize: 3, services: [{ qty: 3 }], total: 510_000 }])
  expect(await phone.readQrCode()).toBe(bookings[0].code)
  await expect(getText(phone, 'Rp 510.000')).toBeVisible()
  await goBack(phone)
  await expect(getRow(phone, 'Deep Stretch')).toContainText('2 spots')
})

test('acceptance 3: the party size stops at 6 in a class with 10 free spots', async ({
  phone,
  server,
}) => {
  await server.createClass({ capacity: 10 })
  await phone.launch()

  await openClass(phone, 'Deep Stretch', 6)

  await expect(phone.page.getByRole('group', { name: 'Party size' })).toHaveText('6')
  await expect(getIncreaseButton(phone)).toBeDisabled()
})

test('acceptance 4: the phone "12ab" blocks Confirm with "Invalid phone"', async ({
  phone,
  server,
}) => {
  await server.createClass()
  await phone.launch()
  await openClass(phone, 'Deep Stretch')
  await getButton(phone, 'Book').click()

  await fillContact(phone, { ...CONTACT, phone: '12ab' })
  await getButton(phone, 'Confirm').click()

  await expect(getText(phone, 'Invalid phone')).toBeVisible()
  expect(await server.listBookings()).toEqual([])
})

test('acceptance 5: the QR code shows in airplane mode, after a restart', async ({
  phone,
  server,
}) => {
  await server.createClass()
  await phone.launch()
  await bookClass(phone, 'Deep Stretch')
  const [booking] = await server.listBookings()

  await phone.goOffline()
  await phone.restart()
  await openTab(phone, 'Tickets')
  await getRow(phone, 'Deep Stretch').click()

  expect(await phone.readQrCode()).toBe(booking.code)
})

test('a returning client books in three taps', async ({ phone, server }) => {
  const { studioId } = await server.createClass()
  await server.createClass({ studioId, title: 'Splits Lab' })
  await phone.launch()
  await bookClass(phone, 'Deep Stretch')
  await goBack(phone)

  await getRow(phone, 'Splits Lab').click()
  await getButton(phone, 'Book').click()
  await confirmBooking(phone)

  expect((await server.listBookings())[1]).toMatchObject({
    name: CONTACT.name,
    phone: '+6281234567890',
    session: { title: 'Splits Lab' },
  })
})

test('a retry after a lost response gives one booking', async ({ phone, server }) => {
  await server.createClass()
  await phone.launch()
  await openClass(phone, 'Deep Stretch')
  await getButton(phone, 'Book').click()
  await fillContact(phone)
  await phone.page.route('**/bookings', async (route) => {
    await route.fetch()
    await route.abort()
  })
  await getButton(phone, 'Confirm').click()
  await expect(getButton(phone, 'Try again')).toBeVisible()
  await phone.page.unrouteAll({ behavior: 'wait' })

  await getButton(phone, 'Try again').click()

  const code = await phone.readQrCode()
  expect(await server.listBookings()).toMatchObject([{ code }])
})

test('a cancelled booking frees its spots', async ({ phone, server }) => {
  await server.createClass({ capacity: 6 })
  await phone.launch()
  await bookClass(phone, 'Deep Stretch', 6)

  await getButton(phone, 'Cancel booking').click()
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click()

  await expect(getText(phone, 'You cancelled this booking.')).toBeVisible()
  await phone.restart()
  await expect(getRow(phone, 'Deep Stretch')).toContainText('6 spots')
})

test('a phone in Indonesian books in Indonesian', async ({ createPhone, server }) => {
  await server.createClass()
  const phone = await createPhone({ language: 'id' })
  await phone.launch()
  await expect(phone.page.getByRole('heading', { name: 'Hari ini, 11 Januari' })).toBeVisible()

  await bookClass(phone, 'Deep Stretch', 2)

  await expect(getText(phone, 'Terkonfirmasi')).toBeVisible()
  await expect(getText(phone, 'Bayar di studio')).toBeVisible()
  expect(await server.listBookings()).toMatchObject([{ partySize: 2, status: 'confirmed' }])
})
