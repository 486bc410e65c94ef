import { expect, test } from '../support'
import { bookClass, getButton, getRow, getText } from '../support/booking'
import {
  createOpenClass,
  getClientRow,
  getVerdict,
  openScanner,
  showCodeAgain,
  signInAsTrainer,
  waitForStoredText,
} from '../support/trainer'

const DAY_MINUTES = 24 * 60
const GREEN = 'rgb(31, 122, 58)'

test('acceptance 6: the roster has today and the next 7 days', async ({ phone, server }) => {
  const { owner, session, trainer } = await createOpenClass(server)
  const createClassIn = async (dayCount: number, title: string) =>
    server.createClass({
      ...owner,
      startsAt: await server.getTimeInMinutes(dayCount * DAY_MINUTES),
      title,
    })
  const laterSession = await createClassIn(3, 'Splits Lab')
  await createClassIn(-8, 'Old Class')
  await createClassIn(8, 'Distant Class')
  await server.createBooking({ partySize: 3, sessionId: session.id })
  await server.createBooking({ partySize: 2, sessionId: laterSession.id })

  await phone.launch()
  await signInAsTrainer(phone, trainer)

  await expect(getRow(phone, 'Deep Stretch')).toContainText('0/3')
  await expect(getRow(phone, 'Splits Lab')).toContainText('0/2')
  await expect(getText(phone, 'Thursday, 14 January')).toBeVisible()
  await expect(getText(phone, /Old Class|Distant Class/)).toHaveCount(0)
})

test('acceptance 7: the phone icon opens the dialer', async ({ phone, server }) => {
  const { session, trainer } = await createOpenClass(server)
  await server.createBooking({ phone: '0812-3456-7890', sessionId: session.id })
  await phone.launch()
  await signInAsTrainer(phone, trainer)

  await getRow(phone, 'Deep Stretch').click()
  await getButton(phone, 'Call Ana Putri').click()

  expect(await phone.getCalls('linking')).toEqual([
    { app: 'dialer', phoneNumber: '+6281234567890' },
  ])
})

test("acceptance 8: a client's ticket checks in once", async ({ createPhone, phone, server }) => {
  const { trainer } = await createOpenClass(server)
  const clientPhone = await createPhone()
  await clientPhone.launch()
  await bookClass(clientPhone, 'Deep Stretch', 3)
  const code = await clientPhone.readQrCode()
  await phone.launch()
  await signInAsTrainer(phone, trainer)
  await openScanner(phone, 'Deep Stretch')

  await phone.showCode(code)
  await expect(getVerdict(phone)).toContainText('Checked in: Ana, party 3')
  await expect(getVerdict(phone)).toHaveCSS('background-color', GREEN)
  await showCodeAgain(phone, code)

  await expect(getVerdict(phone)).toContainText(/Already checked in at \d\d:\d\d/)
  await expect.poll(() => server.listBookings()).toMatchObject([{ status: 'checked_in' }])
})

test('acceptance 9: a cancelled ticket checks nobody in', async ({ phone, server }) => {
  const { session, trainer } = await createOpenClass(server)
  const booking = await server.createBooking({ sessionId: session.id })
  await server.cancelBooking(booking.id)
  await phone.launch()
  await signInAsTrainer(phone, trainer)
  await openScanner(phone, 'Deep Stretch')

  await phone.showCode(booking.code)

  await expect(getVerdict(phone)).toContainText('Cancelled')
  expect(await server.listBookings()).toMatchObject([{ checkedInAt: null, status: 'cancelled' }])
})

test('trainer: offline scans sync after a restart and after the class', async ({
  phone,
  server,
}) => {
  const { session, trainer } = await createOpenClass(server)
  const createBooking = (name: string) => server.createBooking({ name, sessionId: session.id })
  const [ana, budi, citra] = [
    await createBooking('Ana'),
    await createBooking('Budi'),
    await createBooking('Citra'),
  ]
  await server.updateClass(session.id, { startsAt: '2027-01-11T06:00:00+08:00' })
  await phone.launch()
  await signInAsTrainer(phone, trainer)
  await openScanner(phone, 'Deep Stretch')
  await phone.goOffline()

  for (const [index, { code, name }] of [ana, budi, citra].entries()) {
    await phone.page.clock.setSystemTime(`2027-01-11T05:5${index}:00+08:00`)
    await phone.showCode(code)
    await expect(getVerdict(phone)).toContainText(`Checked in: ${name}`)
  }
  await waitForStoredText(phone, '2027-01-10T21:52')
  await server.cancelBooking(budi.id)
  await phone.restart()
  await expect(getText(phone, 'Offline. 3 check-ins will sync when you reconnect.')).toBeVisible()
  await phone.goOnline()

  await expect(getText(phone, 'Budi was not checked in: the booking was cancelled.')).toBeVisible()
  await expect
    .poll(() => server.listBookings())
    .toMatchObject([
      { checkedInAt: expect.stringContaining('2027-01-10T21:50'), status: 'checked_in' },
      { checkedInAt: null, status: 'cancelled' },
      { checkedInAt: expect.stringContaining('2027-01-10T21:52'), status: 'checked_in' },
    ])
})

test('trainer: a check-in from the row is undone', async ({ phone, server }) => {
  const { session, trainer } = await createOpenClass(server)
  await server.createBooking({ sessionId: session.id })
  await phone.launch()
  await signInAsTrainer(phone, trainer)
  await getRow(phone, 'Deep Stretch').click()
  await getClientRow(phone, 'Ana Putri').click()
  await getButton(phone, 'Check in').click()
  await expect.poll(() => server.listBookings()).toMatchObject([{ status: 'checked_in' }])

  await getClientRow(phone, 'Ana Putri').click()
  await getButton(phone, 'Undo check-in').click()

  await expect.poll(() => server.listBookings()).toMatchObject([{ status: 'confirmed' }])
})

test('trainer: a payment from the row lowers the amount due', async ({ phone, server }) => {
  const { session, trainer } = await createOpenClass(server)
  await server.createBooking({ sessionId: session.id })
  await phone.launch()
  await signInAsTrainer(phone, trainer)
  await getRow(phone, 'Deep Stretch').click()

  await getClientRow(phone, 'Ana Putri').click()
  await getButton(phone, 'Record payment').click()
  await phone.page.getByLabel('Amount (Rp)').fill('100000')
  await getButton(phone, 'Save payment').click()

  await expect(getClientRow(phone, 'Ana Putri')).toContainText('Rp 50.000 to pay')
})

test('trainer: a disabled account is signed out at its next request', async ({ phone, server }) => {
  const { trainer } = await createOpenClass(server)
  await phone.launch()
  await signInAsTrainer(phone, trainer)
  await waitForStoredText(phone, trainer.email)

  await server.updateAccount(trainer.id, { active: false })
  await phone.restart()

  await expect(getText(phone, 'Account disabled')).toBeVisible()
})
