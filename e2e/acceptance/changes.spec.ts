import { expect, test } from '../support'
import {
  bookClass,
  confirmBooking,
  getButton,
  getRow,
  getText,
  joinWaitlist,
  launchAndRegister,
  openTab,
} from '../support/booking'
import { getActiveCards, openCardsView } from '../support/cards'

test('waitlist: a client joins a full class, is offered the freed spots and gets a ticket', async ({
  phone,
  server,
}) => {
  const session = await server.createClass({ capacity: 2 })
  const otherBooking = await server.createBooking({ partySize: 2, sessionId: session.id })
  await phone.launch()
  await joinWaitlist(phone, 'Deep Stretch', 2)
  await expect(getText(phone, 'No. 1 on the waitlist')).toBeVisible()

  await server.cancelBooking(otherBooking.id)
  await phone.restart()
  await openTab(phone, 'Tickets')
  await expect(getText(phone, '2 spots held for you')).toBeVisible()
  await getButton(phone, 'Book now').click()
  await confirmBooking(phone)

  const code = await phone.readQrCode()
  expect((await server.listBookings())[1]).toMatchObject({ code, partySize: 2 })
})

test('a booking paid with a member card moves to another class and keeps its QR code', async ({
  phone,
  server,
}) => {
  const { studioId } = await server.createClass()
  const target = await server.createClass({ price: 175_000, studioId, title: 'Splits Lab' })
  await launchAndRegister(phone)
  const card = await server.createMemberCard({ credits: 2 })
  await phone.restart()
  await openCardsView(phone, 'mine')
  await expect(getActiveCards(phone)).toBeVisible()
  await openTab(phone, 'Schedule')
  await bookClass(phone, 'Deep Stretch', 2)
  const code = await phone.readQrCode()

  await getButton(phone, 'Change booking').click()
  await getButton(phone, 'Move to another class').click()
  await getRow(phone, 'Splits Lab').click()
  await getButton(phone, 'Continue').click()
  await expect(getText(phone, 'Class × 2, with card')).toBeVisible()
  await confirmBooking(phone)

  await expect(phone.page.getByRole('heading', { name: 'Splits Lab' })).toBeVisible()
  expect(await phone.readQrCode()).toBe(code)
  expect(await server.listBookings()).toMatchObject([
    { code, creditsUsed: 2, memberCardId: card.id, sessionId: target.id, total: 0 },
  ])
})

test('Book again opens the next class with the same title', async ({ phone, server }) => {
  const { id, studioId } = await server.createClass()
  await phone.launch()
  await bookClass(phone, 'Deep Stretch')
  await server.updateClass(id, { startsAt: '2027-01-04T09:00:00+08:00' })
  await server.createClass({ startsAt: '2027-01-14T17:30:00+08:00', studioId })
  await phone.restart()
  await openTab(phone, 'Tickets')
  await phone.page.getByRole('tab', { name: 'Past' }).click()
  await getRow(phone, 'Deep Stretch').click()

  await getButton(phone, 'Book again').click()

  await expect(getText(phone, /Thu, 14 Jan, 17:30 – 18:30 WITA/)).toBeVisible()
})
