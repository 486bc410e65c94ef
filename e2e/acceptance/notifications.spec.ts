import { decodeQrCode, expect, type Phone, test } from '../support'
import { bookClass, CONTACT, getButton, getRow, getText, goBack } from '../support/booking'
import { waitForMail } from '../support/mail'
import { createOpenClass, getClientRow, openScanner, signInAsTrainer } from '../support/trainer'

/** Collects the live messages that the phone receives, to tell them apart from its polling. */
function recordLiveMessages({ page }: Phone) {
  const messages: string[] = []
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => messages.push(String(payload))),
  )
  return (text: string) => expect.poll(() => messages.join()).toContain(text)
}

function getQrCode({ page, t }: Phone) {
  return page.getByRole('img', { name: t('tickets:qrCode') })
}

test('acceptance 10: a booking on another phone alerts the trainer within a minute', async ({
  createPhone,
  phone,
  server,
}) => {
  const { trainer } = await createOpenClass(server)
  const trainerPhone = await createPhone()
  await trainerPhone.launch()
  await signInAsTrainer(trainerPhone, trainer)
  await phone.launch()

  await bookClass(phone, 'Deep Stretch', 3)

  const push = await trainerPhone.waitForPush('trainer_new_booking', 60_000)
  expect(push.body).toContain('Ana Putri, party of 3')
  await trainerPhone.openPush(push)
  await expect(getClientRow(trainerPhone, CONTACT.name)).toBeVisible()
})

test('push: the first booking is confirmed, and a tap opens its ticket from a cold start', async ({
  phone,
  server,
}) => {
  await server.createClass()
  await phone.launch()
  await bookClass(phone, 'Deep Stretch')
  await goBack(phone)

  await phone.restart(await phone.waitForPush('booking_confirmed'))

  await expect(getQrCode(phone)).toBeVisible()
})

test('push: a client who denies the permission gets a ticket with a hint', async ({
  createPhone,
  server,
}) => {
  await server.createClass()
  const phone = await createPhone({ promptResult: 'denied' })
  await phone.launch()
  await bookClass(phone, 'Deep Stretch')

  await getButton(phone, phone.t('push:hint.action')).click()

  expect(await phone.getCalls('linking')).toEqual([{ app: 'settings' }])
})

test('mail: the confirmation shows the QR code of the ticket', async ({ page, server }) => {
  const booking = await server.createBooking({ sessionId: (await server.createClass()).id })
  await waitForMail(page, CONTACT.email, 'Booking confirmed')

  await page.goto('/dev/mail')

  const image = page.getByTitle('Email').contentFrame().getByRole('img', { name: 'QR' })
  expect(decodeQrCode(await image.screenshot())).toBe(booking.code)
})

test('live: another client’s booking lowers the spot count', async ({ phone, server }) => {
  const session = await server.createClass({ capacity: 5 })
  const waitForMessage = recordLiveMessages(phone)
  await phone.launch()
  await waitForMessage('ready')

  await server.createBooking({ partySize: 3, sessionId: session.id })

  await waitForMessage('schedule')
  await expect(getText(phone, '2 spots')).toBeVisible()
})

test('live: the spot count follows by polling when the connection fails', async ({
  phone,
  server,
}) => {
  const session = await server.createClass({ capacity: 5 })
  await phone.page.routeWebSocket(/\/live$/, (socket) => socket.close())
  await phone.launch()
  await expect(getText(phone, '5 spots')).toBeVisible()

  await server.createBooking({ partySize: 3, sessionId: session.id })

  await expect(getText(phone, '2 spots')).toBeVisible()
})

test('live: a scan shows “Checked in” on the open ticket', async ({
  createPhone,
  phone,
  server,
}) => {
  const { trainer } = await createOpenClass(server)
  await phone.launch()
  await bookClass(phone, 'Deep Stretch')
  const trainerPhone = await createPhone()
  await trainerPhone.launch()
  await signInAsTrainer(trainerPhone, trainer)
  await openScanner(trainerPhone, 'Deep Stretch')

  await trainerPhone.showCode(await phone.readQrCode())

  await expect(getText(phone, 'Checked in')).toBeVisible()
})

test('live: a new booking appears on the trainer’s open roster', async ({
  createPhone,
  server,
}) => {
  const { session, trainer } = await createOpenClass(server)
  const phone = await createPhone({ pushPermission: 'denied' })
  const waitForMessage = recordLiveMessages(phone)
  await phone.launch()
  await signInAsTrainer(phone, trainer)
  await getRow(phone, 'Deep Stretch').click()
  await expect(getText(phone, phone.t('trainer:roster.empty.scheduled.title'))).toBeVisible()

  await server.createBooking({ sessionId: session.id })

  await waitForMessage('roster')
  await expect(getClientRow(phone, CONTACT.name)).toBeVisible()
})
