import { screen, within } from '@testing-library/react-native'
import { api } from '../../src/api/generated'
import { addDays, MINUTE_MS } from '../../src/global/dates'
import { selectDay } from '../../src/redux/schedule'
import { layOutDateStrip, pullToRefresh, scrollDateStrip } from '../support/booking'
import { buildSession, KEMANG } from '../support/builders'
import { advanceTime } from '../support/clock'
import {
  createTestStore,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
} from '../support/render'
import { serveSessions, server, withholdReply } from '../support/server'

const TOMORROW_CLASS = buildSession({
  id: 'splits',
  startsAt: '2027-01-12T17:30:00+08:00',
  title: 'Splits Lab',
})

function getRow(title) {
  return within(screen.getByRole('button', { name: new RegExp(title) }))
}

test.each(['09:00 – 10:00', 'Group · Made · 60 min', '5 spots', 'Rp 150.000'])(
  'a class row shows "%s"',
  async (text) => {
    serveSessions([buildSession()])

    await renderApp()

    expect(getRow('Deep Stretch').getByText(text)).toBeVisible()
  },
)

test.each([
  ['Full', { spotsLeft: 0 }],
  ['Started', { startsAt: '2027-01-11T08:00:00+08:00' }],
  ['Ended', { startsAt: '2027-01-11T07:00:00+08:00' }],
  ['Cancelled', { status: 'cancelled' }],
])('"Free now" hides a class that is tagged %s', async (tag, changes) => {
  serveSessions([buildSession(), buildSession({ id: 'other', title: 'Other', ...changes })])
  await renderApp()
  expect(getRow('Other').getByText(tag)).toBeVisible()

  await pressControl('Free now', 'switch')

  expect(screen.queryByText('Other')).toBeNull()
  expect(screen.getByText('Deep Stretch')).toBeVisible()
})

test('a class on Monday 06:00 WIB is under Monday at 06:00, on a phone in Los Angeles', async () => {
  serveSessions([buildSession({ startsAt: '2027-01-10T23:00:00Z', studioId: KEMANG.id })])
  await renderApp()

  await pressControl('Kemang', 'tab')

  expect(screen.getByText('Today, 11 January WIB')).toBeVisible()
  expect(screen.getByText('06:00 – 07:00')).toBeVisible()
})

test('the selected studio is remembered', async () => {
  const { services } = await renderApp()
  await pressControl('Kemang', 'tab')

  await restartApp(services)

  expect(screen.getByRole('tab', { name: 'Kemang' })).toBeSelected()
})

test('"Today" advances when the app stays open past midnight', async () => {
  jest.setSystemTime(new Date('2027-01-11T23:59:00+08:00'))
  serveSessions([TOMORROW_CLASS])
  await renderApp()

  await advanceTime(MINUTE_MS)

  expect(screen.getByText('Today, 12 January WITA')).toBeVisible()
  expect(screen.getByText('Splits Lab')).toBeVisible()
})

test('"Today" advances when the app returns to the foreground on a later day', async () => {
  await renderApp()
  await setAppState('background')
  jest.setSystemTime(new Date('2027-01-13T10:00:00+08:00'))

  await setAppState('active')

  expect(screen.getByText('Today, 13 January WITA')).toBeVisible()
})

test('a pull refreshes the spots', async () => {
  serveSessions([buildSession()])
  await renderApp()
  serveSessions([buildSession({ spotsLeft: 1 })])

  await pullToRefresh('schedule-list')

  expect(screen.getByText('1 spot')).toBeVisible()
})

test('an empty day leads to the next one', async () => {
  serveSessions([TOMORROW_CLASS])
  await renderApp()

  await pressControl('See the next day')

  expect(screen.getByText('Splits Lab')).toBeVisible()
})

test('a failed first load can be retried', async () => {
  server.onGet('/sessions').networkError()
  await renderApp()
  serveSessions([buildSession()])

  await pressControl('Try again')

  expect(screen.getByText('Deep Stretch')).toBeVisible()
})

describe('the date strip', () => {
  test('selects the first day of the page that a swipe reaches', async () => {
    await renderApp()
    await layOutDateStrip()

    await scrollDateStrip(1, { isSwipe: true })

    expect(screen.getByText('Monday, 18 January WITA')).toBeVisible()
  })

  test('stays on today after a swipe into the past', async () => {
    await renderApp()
    await layOutDateStrip()

    await scrollDateStrip(-1, { isSwipe: true })

    expect(screen.getByText('Today, 11 January WITA')).toBeVisible()
  })
})

describe('without a connection', () => {
  async function restartOffline() {
    serveSessions([buildSession(), TOMORROW_CLASS])
    const { services } = await renderApp()
    server.reset()
    server.onAny().networkError()
    await setOnline(services, false)
    await restartApp(services)
  }

  test('the stored schedule shows, with its age', async () => {
    await restartOffline()

    expect(screen.getByText('Deep Stretch')).toBeVisible()
    expect(screen.getByText('Offline. Schedule from 08:05. Booking is paused.')).toBeVisible()
  })

  test('a day that was never opened shows', async () => {
    await restartOffline()
    await layOutDateStrip()

    await pressControl('Tuesday, 12 January')

    expect(screen.getByText('Splits Lab')).toBeVisible()
  })

  test('Book is disabled', async () => {
    await restartOffline()

    await pressControl(/Deep Stretch/)

    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled()
  })
})

test('only the 60 days fetched last are stored', async () => {
  const { store } = await createTestStore()
  const dates = Array.from({ length: 61 }, (_, index) => addDays('2027-01-11', index))

  for (const date of dates) {
    await store.dispatch(api.endpoints.listSessions.initiate({ date, studioId: KEMANG.id }))
    await advanceTime(1)
  }

  const storedDates = dates.filter((date) => selectDay(store.getState(), KEMANG.id, date))
  expect(storedDates).toEqual(dates.slice(1))
})

test('the splash screen is hidden without waiting for the server', async () => {
  server.onGet('/studios').reply(withholdReply)

  const { services } = await renderApp()

  expect(services.splash.isVisible).toBe(false)
})
