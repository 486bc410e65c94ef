import { screen } from '@testing-library/react-native'
import { buildMemberCard, CANGGU } from '../support/builders'
import { NOW } from '../support/clock'
import { pressControl, setAppState } from '../support/render'
import { buildError, server, serveMemberCards } from '../support/server'
import { openCards, reopenCards } from './support'

const HISTORY_PATH = '/member-cards/flex/history'
const PURCHASE_ENTRY = {
  createdAt: NOW,
  creditChange: 5,
  id: 'purchase',
  newExpiresAt: null,
  reason: 'purchase',
  session: null,
}
const BOOKING_ENTRY = {
  ...PURCHASE_ENTRY,
  creditChange: -2,
  id: 'booking',
  reason: 'booking',
  session: {
    startsAt: '2027-01-11T09:00:00+08:00',
    timezone: CANGGU.timezone,
    title: 'Deep Stretch',
  },
}

/** Serves each of `items` as a page of its own. */
function servePages(path, items) {
  server.onGet(path).reply(({ params }) => {
    const index = Number(params.cursor ?? 0)
    const nextCursor = index + 1 < items.length ? String(index + 1) : null
    return [200, { items: [items[index]], nextCursor }]
  })
}

async function openHistory() {
  serveMemberCards([buildMemberCard()])
  await openCards('mine')
  await pressControl(/Credit history/)
}

test('a card shows its balance, and its last day in Jakarta', async () => {
  serveMemberCards([buildMemberCard({ creditsLeft: 3 })])

  await openCards('mine')

  expect(screen.getByText('3 of 5 credits left')).toBeVisible()
  expect(screen.getByText('Expires 10 Feb 2027')).toBeVisible()
})

test.each([
  ['Expires soon', { expiresAt: '2027-01-15T00:00:00+07:00' }],
  ['Expired', { expiresAt: '2027-01-11T00:00:00+07:00' }],
  ['Used up', { creditsLeft: 0 }],
  ['Refunded', { creditsLeft: 0, status: 'refunded' }],
  ['6 credits left', { creditsLeft: 6 }],
  ['Payment pending', { expiresAt: null, status: 'pending' }],
])('a card reads "%s" when it has %j', async (label, changes) => {
  serveMemberCards([buildMemberCard(changes)])

  await openCards('mine')

  expect(screen.getByText(label)).toBeVisible()
})

test('cards on later pages are loaded too', async () => {
  servePages('/member-cards', [buildMemberCard(), buildMemberCard({ id: 'old', name: 'Kids 8' })])

  await openCards('mine')

  expect(screen.getByText('Kids 8')).toBeVisible()
})

test('stored cards stay when the server cannot be reached', async () => {
  serveMemberCards([buildMemberCard()])
  const { services } = await openCards('mine')
  server.onGet('/member-cards').networkError()

  await reopenCards('mine', services)

  expect(screen.getByText('5 of 5 credits left')).toBeVisible()
  expect(screen.getByText(/Couldn't refresh/)).toBeVisible()
})

test('a failed first load is an error, not an empty list', async () => {
  server.onGet('/member-cards').networkError()

  await openCards('mine')

  expect(screen.getByText("Couldn't load this")).toBeVisible()
})

test('erasure removes the stored cards', async () => {
  serveMemberCards([buildMemberCard()])
  await openCards('mine')
  server.onGet('/member-cards').reply(() => {
    // No later response can be what removes the cards.
    server.onGet('/member-cards').networkError()
    return [410, buildError('client_erased')]
  })

  await setAppState('background')
  await setAppState('active')

  expect(screen.queryByText('5 of 5 credits left')).toBeNull()
})

test('the history names the class of a spent credit, in the studio timezone', async () => {
  servePages(HISTORY_PATH, [BOOKING_ENTRY])

  await openHistory()

  expect(screen.getByText('Deep Stretch · Today, 09:00 WITA')).toBeVisible()
  expect(screen.getByText('−2')).toBeVisible()
})

test('older history is added below the newer', async () => {
  servePages(HISTORY_PATH, [BOOKING_ENTRY, PURCHASE_ENTRY])
  await openHistory()

  await pressControl('Show older')

  expect(screen.getAllByText(/^[+−]\d$/).map(({ props }) => props.children)).toEqual(['−2', '+5'])
})

test('a history that failed to load can be retried', async () => {
  server.onGet(HISTORY_PATH).networkError()
  await openHistory()
  servePages(HISTORY_PATH, [PURCHASE_ENTRY])

  await pressControl('Try again')

  expect(screen.getByText('Card bought')).toBeVisible()
})
