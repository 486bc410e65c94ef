import { act, fireEvent, screen } from '@testing-library/react-native'
import { contactUsed } from '../../src/redux/contact'
import { buildBooking, buildSession, CONTACT } from './builders'
import { navigateTo, pressControl, renderApp, waitForIdle } from './render'
import { serveBookings, serveSessions } from './server'

const STRIP_WIDTH = 750
const STRIP_FIRST_PAGE_INDEX = 50

/** WeekCalendar renders no day until it has a size and a scroll position. */
export async function layOutDateStrip() {
  const scrollView = screen.getByTestId('date-strip').findByType('RCTScrollView')
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 60, width: STRIP_WIDTH } } })
  await waitForIdle()
  await scrollDateStrip(0)
}

/** Scrolls to the page that is `pageOffset` pages after the first one. */
export async function scrollDateStrip(pageOffset, { isSwipe = false } = {}) {
  const scrollView = screen.getByTestId('date-strip').findByType('RCTScrollView')
  const contentOffset = { x: (STRIP_FIRST_PAGE_INDEX + pageOffset) * STRIP_WIDTH, y: 0 }
  if (isSwipe) {
    fireEvent(scrollView, 'scrollBeginDrag')
  }
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset } })
  await waitForIdle()
}

export async function pullToRefresh(listTestId) {
  act(() => screen.getByTestId(listTestId).props.refreshControl.props.onRefresh())
  await waitForIdle()
}

export async function increasePartySize(stepCount) {
  for (let step = 0; step < stepCount; step += 1) {
    await pressControl('Increase Party size')
  }
}

/** Launches the app for a returning client, and opens `session` from the schedule. */
export async function openClass({ session = buildSession(), ...options } = {}) {
  serveSessions([session])
  const app = await renderApp({ actions: [contactUsed(CONTACT)], ...options })
  await pressControl(new RegExp(session.title))
  return app
}

export async function openDetails({ extras = [], partySize = 1, ...options } = {}) {
  const app = await openClass(options)
  await increasePartySize(partySize - 1)
  for (const name of extras) {
    await pressControl(new RegExp(name), 'checkbox')
  }
  await pressControl('Book')
  return app
}

export async function openTicket(booking = buildBooking(), options = {}) {
  serveBookings([booking])
  const app = await renderApp(options)
  await navigateTo('Ticket', { bookingId: booking.id })
  return app
}

export async function openTickets(options = {}) {
  const app = await renderApp(options)
  await pressControl(/^Tickets/, 'tab')
  return app
}

/** Presses the button of an open sheet, which can share its name with the button that opened it. */
export async function pressSheetButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1))
  await waitForIdle()
}
