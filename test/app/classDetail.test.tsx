import { screen, within } from '@testing-library/react-native'
import { increasePartySize, openClass } from '../support/booking'
import { buildBooking, buildSession } from '../support/builders'
import { pressControl } from '../support/render'
import { serveBookings } from '../support/server'

function getStepper(label) {
  return within(screen.getByLabelText(label))
}

test.each([
  [10, 6],
  [2, 2],
])('with %d spots left, the party size stops at %d', async (spotsLeft, expected) => {
  await openClass({ session: buildSession({ spotsLeft }) })

  await increasePartySize(7)

  expect(getStepper('Party size').getByText(String(expected))).toBeVisible()
})

test('the total includes the extras', async () => {
  await openClass()
  await increasePartySize(2)

  await pressControl(/Mat/, 'checkbox')

  expect(screen.getByText('Rp 510.000')).toBeVisible()
})

test("an extra's quantity follows the party size", async () => {
  await openClass()
  await pressControl(/Mat/, 'checkbox')

  await increasePartySize(2)

  expect(getStepper('Mat').getByText('3')).toBeVisible()
})

test("an extra's quantity stays where it was edited down to", async () => {
  await openClass()
  await increasePartySize(2)
  await pressControl(/Mat/, 'checkbox')
  await pressControl('Decrease Mat')

  await increasePartySize(1)

  expect(getStepper('Mat').getByText('2')).toBeVisible()
})

test('the party of a kids class counts children', async () => {
  await openClass({ session: buildSession({ type: 'kids' }) })

  await increasePartySize(1)

  expect(screen.getByText('2 children')).toBeVisible()
})

test.each([
  ['This class has ended.', { startsAt: '2027-01-11T07:00:00+08:00' }],
  ['The studio cancelled this class.', { status: 'cancelled' }],
])('"%s" replaces Book', async (notice, changes) => {
  await openClass({ session: buildSession(changes) })

  expect(screen.getByText(notice)).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull()
})

test('a class that is already booked links to its ticket', async () => {
  serveBookings([buildBooking()])
  await openClass()

  await pressControl('View')

  expect(screen.getByRole('img', { name: 'Ticket QR code' })).toBeVisible()
})
