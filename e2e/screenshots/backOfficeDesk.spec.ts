import { captureBackOffice, test } from '../support'
import { fillFields, followLink, pressButton, signIn } from '../support/backOffice'
import { joinWaitlist } from '../support/booking'

const LONG_NAME = 'Anak Agung Istri Mas Ratna Kusuma Dewi Pemayun Tjokorda Gede'

test('back office: today and search', async ({ page, server }) => {
  await server.createSampleData()
  await signIn(page, await server.createAdmin({ name: 'Wulan Sari' }))
  await captureBackOffice(page, 'today')

  await followLink(page, 'Sunrise Mobility')
  await captureBackOffice(page, 'class-finished')

  await followLink(page, 'Bookings')
  await captureBackOffice(page, 'bookings')
  await fillFields(page, { 'Search bookings': 'Nobody' })
  await pressButton(page, 'Search', 'No booking matches')
  await captureBackOffice(page, 'bookings-no-match')
})

test('back office: a walk-in from booking to refund', async ({ page, server }) => {
  const { id, studioId } = await server.createClass({ startsAt: await server.getTimeInMinutes(25) })
  await server.createClass({ studioId, title: 'Splits Lab' })
  await server.createService({ studioId })
  await server.createService({ studioId, name: 'Towel', unitPrice: 15_000 })
  await server.createMemberCard({ deviceId: null })
  await signIn(page, await server.createAdmin({ name: 'Wulan Sari' }))
  await page.goto(`/admin/classes/${id}`)
  await captureBackOffice(page, 'class-empty')

  await followLink(page, 'Book a client')
  await captureBackOffice(page, 'booking-new')
  await fillFields(page, { Name: 'Ana Putri', Phone: '0812-3456-7890', People: '2', Mat: '2' })
  await pressButton(page, 'Book', 'Not booked yet')
  await captureBackOffice(page, 'booking-new-card-choice')
  await page.getByLabel('No card').check()
  await pressButton(page, 'Book', 'Ana Putri is booked')
  await captureBackOffice(page, 'booking')

  await followLink(page, 'Move')
  await captureBackOffice(page, 'booking-move')
  await followLink(page, 'Choose')
  await captureBackOffice(page, 'booking-change')
  await followLink(page, 'Cancel')
  await followLink(page, 'Apply a member card')
  await captureBackOffice(page, 'booking-card')
  await pressButton(page, 'Apply', 'The member card was applied')

  await fillFields(page, { Amount: '40.00' })
  await pressButton(page, 'Record payment', 'Write the full amount')
  await captureBackOffice(page, 'booking-payment-errors')
  await fillFields(page, { Amount: '40.000' })
  await page.getByLabel('QRIS').check()
  await pressButton(page, 'Record payment', 'was recorded')

  await followLink(page, 'Cancel booking')
  await captureBackOffice(page, 'booking-cancel')
  await pressButton(page, 'Cancel booking', 'The booking was cancelled')
  await captureBackOffice(page, 'booking-cancelled')
  await followLink(page, 'Record a refund')
  await captureBackOffice(page, 'booking-refund')
  await followLink(page, 'Today')
  await captureBackOffice(page, 'today-attention')
})

test('back office: a full class with a waitlist', async ({ page, phone, server }) => {
  const startsAt = await server.getTimeInMinutes(25)
  const { id: sessionId } = await server.createClass({ capacity: 4, startsAt })
  await server.createBooking({ sessionId, name: LONG_NAME, partySize: 2 })
  await server.createBooking({ sessionId, name: 'Budi Santoso' })
  await server.createBooking({ sessionId, name: 'Chloe Martin', phone: '+61412345678' })
  await phone.launch()
  await joinWaitlist(phone, 'Deep Stretch')

  await signIn(page, await server.createAdmin({ name: 'Putu Ariani', role: 'front_desk' }))
  await followLink(page, 'Deep Stretch')
  await pressButton(page, 'Check in', 'is checked in')
  await captureBackOffice(page, 'class-full')
})
