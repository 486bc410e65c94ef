import { act, screen } from '@testing-library/react-native'
import usePushNotifications from '../../src/hooks/push/usePushNotifications'
import { bookingConfirmed, waitlistJoined } from '../../src/redux/events'
import { buildBooking } from '../support/builders'
import {
  navigateTo,
  pressControl,
  renderApp,
  renderScreen,
  setAppState,
  waitForIdle,
} from '../support/render'
import { serveBookings } from '../support/server'
import { createServices, signInAsTrainer } from './support'

const HINT = /Notifications are off/

function PushNotifications() {
  usePushNotifications()
  return null
}

async function openTicket(permissionStatus) {
  serveBookings([buildBooking()])
  const { services } = await renderApp({ services: createServices(permissionStatus) })
  await navigateTo('Ticket', { bookingId: buildBooking().id })
  return services
}

test('is not asked at launch', async () => {
  const { services } = await renderApp()

  expect(services.push.permission.promptCount).toBe(0)
})

test.each([bookingConfirmed({ bookingId: 'booking' }), waitlistJoined()])(
  'is asked after $type',
  async (action) => {
    const { services, store } = await renderScreen(PushNotifications)

    act(() => void store.dispatch(action))
    await waitForIdle()

    expect(services.push.permission.promptCount).toBe(1)
  },
)

test('is asked at a trainer’s sign-in', async () => {
  const { services } = await renderApp()

  await signInAsTrainer()

  expect(services.push.permission.promptCount).toBe(1)
})

test('Ticket shows no hint when it is granted', async () => {
  await openTicket('granted')

  expect(screen.queryByText(HINT)).toBeNull()
})

test('the hint opens Settings when it is denied', async () => {
  const services = await openTicket('denied')

  await pressControl('Turn on')

  expect(services.linking.calls).toEqual([{ app: 'settings' }])
})

test('the hint shows the prompt when it has not been answered', async () => {
  await openTicket('undetermined')

  await pressControl('Turn on')

  expect(screen.queryByText(HINT)).toBeNull()
})

test('the hint goes once it is granted in Settings', async () => {
  const services = await openTicket('denied')
  expect(screen.getByText(HINT)).toBeOnTheScreen()

  await setAppState('background')
  services.push.permission.status = 'granted'
  await setAppState('active')

  expect(screen.queryByText(HINT)).toBeNull()
})
