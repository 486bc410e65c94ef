import { screen } from '@testing-library/react-native'
import { MINUTE_MS } from '../../src/global/dates'
import { contactUsed } from '../../src/redux/contact'
import { increasePartySize, openClass, openTickets } from '../support/booking'
import { buildBooking, buildSession, buildWaitlistEntry, CONTACT } from '../support/builders'
import { advanceTime } from '../support/clock'
import { pressControl } from '../support/render'
import { buildError, getRequests, server } from '../support/server'

const FULL_CLASS = buildSession({ spotsLeft: 0 })
const OFFER = buildWaitlistEntry({
  offerExpiresAt: '2027-01-11T08:07:00+08:00',
  offerId: 'offer',
  status: 'offered',
})

function serveEntries(entries) {
  server.onGet('/waitlist').reply(200, entries)
}

async function openWaitlistForm() {
  await openClass({ session: FULL_CLASS })
  await increasePartySize(1)
  await pressControl('Join the waitlist')
}

async function openOffer() {
  serveEntries([OFFER])
  await openTickets({ actions: [contactUsed(CONTACT)] })
}

test('joining sends the party and shows the position under Tickets', async () => {
  await openWaitlistForm()
  const entry = buildWaitlistEntry({ position: 3 })
  server.onPost('/waitlist').reply(201, entry)
  serveEntries([entry])

  await pressControl('Confirm')

  expect(getRequests('post', '/waitlist')[0].body).toEqual({
    ...CONTACT,
    partySize: 2,
    sessionId: FULL_CLASS.id,
  })
  expect(screen.getByText('No. 3 on the waitlist')).toBeVisible()
})

test('spots that open while joining lead to Details', async () => {
  await openWaitlistForm()
  server.onPost('/waitlist').reply(409, buildError('spots_available', { spotsLeft: 2 }))

  await pressControl('Confirm')

  expect(screen.getByText('Class × 2')).toBeVisible()
})

test('a class that the client waits for shows the position in place of joining', async () => {
  serveEntries([buildWaitlistEntry()])

  await openClass({ session: FULL_CLASS })

  expect(screen.getByText('No. 1 on the waitlist')).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Join the waitlist' })).toBeNull()
})

test('leaving removes the entry', async () => {
  serveEntries([buildWaitlistEntry()])
  await openTickets()
  server.onDelete('/waitlist/entry').reply(204)
  server.onGet('/waitlist').networkError()

  await pressControl('Leave the waitlist')
  await pressControl('Leave')

  expect(screen.getByText('No bookings yet')).toBeVisible()
})

describe('an offer', () => {
  test('puts a badge on the Tickets tab', async () => {
    await openOffer()

    expect(screen.getByRole('tab', { name: 'Tickets, 1 new' })).toBeVisible()
  })

  test('shows its deadline', async () => {
    await openOffer()

    expect(screen.getByText('Held until 11 Jan, 08:07 WITA.')).toBeVisible()
  })

  test('is accepted through Details', async () => {
    await openOffer()
    server.onPost('/bookings').reply(201, buildBooking({ partySize: 2 }))

    await pressControl('Book now')
    await pressControl('Confirm')

    expect(getRequests('post', '/bookings')[0].body).toMatchObject({
      offerId: 'offer',
      partySize: 2,
    })
  })

  test('that expires on the server is explained on Details', async () => {
    await openOffer()
    server.onPost('/bookings').reply(409, buildError('offer_expired'))

    await pressControl('Book now')
    await pressControl('Confirm')

    expect(screen.getByText('The hold on your spots has run out.')).toBeVisible()
  })

  test('cannot be accepted after its deadline', async () => {
    await openOffer()

    await advanceTime(MINUTE_MS)
    await advanceTime(MINUTE_MS)

    expect(screen.getByText('Hold ran out')).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Book now' })).toBeNull()
  })

  test('can be declined', async () => {
    await openOffer()
    server.onDelete('/waitlist/entry').reply(204)

    await pressControl('Decline')
    await pressControl('Give up my spots')

    expect(getRequests('delete', '/waitlist/entry')).toHaveLength(1)
  })
})
