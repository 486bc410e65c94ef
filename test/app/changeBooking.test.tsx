import { screen, within } from '@testing-library/react-native'
import { increasePartySize, openTicket } from '../support/booking'
import { buildBooking, buildMemberCard, buildSession } from '../support/builders'
import { pressControl } from '../support/render'
import {
  buildError,
  getRequests,
  serveBookings,
  serveMemberCards,
  server,
  serveSessions,
} from '../support/server'

const OTHER_CLASS = buildSession({ id: 'splits', price: 175_000, title: 'Splits Lab' })
const BOOKED_MAT = { included: false, name: 'Mat', qty: 1, serviceId: 'mat', unitPrice: 10_000 }

function getSentOrder() {
  return getRequests('put', '/bookings/booking')[0].body
}

async function openPartyChange(booking) {
  await openTicket(booking)
  await pressControl('Change booking')
  await pressControl('Party size and extras')
}

async function reviewMove(booking) {
  await openTicket(booking)
  await pressControl('Change booking')
  await pressControl('Move to another class')
  await pressControl(/Splits Lab/)
  await pressControl('Continue')
}

beforeEach(() => {
  serveSessions([buildSession(), OTHER_CLASS])
  server.onPut('/bookings/booking').reply(200, buildBooking())
})

test("the booking's own spots count as free", async () => {
  serveSessions([buildSession({ spotsLeft: 1 })])
  await openPartyChange(buildBooking({ partySize: 2 }))

  await increasePartySize(3)

  expect(within(screen.getByLabelText('Party size')).getByText('3')).toBeVisible()
})

test('a larger party keeps the booked prices and the guest names', async () => {
  await openPartyChange(
    buildBooking({ classPrice: 100_000, guestNames: ['Budi'], services: [BOOKED_MAT] }),
  )

  await increasePartySize(1)
  await pressControl('Continue')
  await pressControl('Confirm')

  expect(getSentOrder()).toEqual({
    expectedTotal: 220_000,
    guestNames: ['Budi'],
    memberCardId: null,
    partySize: 2,
    services: [{ qty: 2, serviceId: 'mat' }],
    sessionId: 'deep-stretch',
  })
})

test('a smaller party that has paid is shown its refund', async () => {
  await openPartyChange(buildBooking({ amountDue: 0, partySize: 2, total: 300_000 }))

  await pressControl('Decrease Party size')
  await pressControl('Continue')

  expect(screen.getByText('Refund at the studio')).toBeVisible()
})

test('a move takes the current prices', async () => {
  await reviewMove(buildBooking({ services: [BOOKED_MAT] }))

  await pressControl('Confirm')

  expect(getSentOrder()).toMatchObject({ expectedTotal: 195_000, sessionId: 'splits' })
})

test('a move can use the credits that the booking holds', async () => {
  serveMemberCards([buildMemberCard({ creditsLeft: 0 })])
  await reviewMove(buildBooking({ amountDue: 0, creditsUsed: 1, memberCardId: 'flex', total: 0 }))

  await pressControl('Confirm')

  expect(getSentOrder()).toMatchObject({ expectedTotal: 0, memberCardId: 'flex' })
})

test('a card that the booking did not use starts switched off', async () => {
  serveMemberCards([buildMemberCard()])

  await reviewMove(buildBooking())

  expect(screen.getByRole('switch', { name: /Use my Flex 5 card/ })).not.toBeChecked()
})

test('a move returns to the ticket, which shows the new class', async () => {
  await reviewMove(buildBooking())
  const moved = buildBooking({ session: { ...OTHER_CLASS, startsAt: '2027-01-11T17:30:00+08:00' } })
  server.onPut('/bookings/booking').reply(200, moved)
  serveBookings([moved])

  await pressControl('Confirm')

  expect(screen.getByText('11 Jan, 17:30 WITA')).toBeVisible()
  expect(screen.queryByText(/The studio moved this class/)).toBeNull()
})

test('a move to a class that has filled says how many spots are left', async () => {
  await reviewMove(buildBooking({ partySize: 3 }))
  server.onPut('/bookings/booking').reply(409, buildError('class_full', { spotsLeft: 1 }))

  await pressControl('Confirm')

  expect(screen.getByText('Only 1 spot left')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled()
})

test('a failed change stays on the review, with the reason', async () => {
  await reviewMove(buildBooking())
  server.onPut('/bookings/booking').networkError()

  await pressControl('Confirm')

  expect(screen.getByText(/We can't reach the studio/)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled()
})
