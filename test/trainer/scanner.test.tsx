import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { createFakeServices } from '../../dev/fakes'
import { VERDICT_DURATION_MS } from '../../src/hooks/trainer/useTicketScanner'
import { advanceTime } from '../support/clock'
import { pressControl, setAppState, setOnline } from '../support/render'
import { buildError, server } from '../support/server'
import {
  ANA,
  BUDI,
  buildRosterClass,
  CHECKED_IN,
  getCheckIns,
  openScanner,
  renderTrainerApp,
  serveCheckIns,
  showCode,
} from './support'

async function renderScanner(classes?, services = createFakeServices()) {
  await renderTrainerApp(classes, services)
  await openScanner()
  return services
}

describe('verdicts', () => {
  test.each([
    ['checked_in', 'Checked in: Ana, party 3', 'success'],
    ['already_checked_in', 'Already checked in at 08:05', 'warning'],
    ['wrong_class', 'Wrong class', 'error'],
    ['cancelled', 'Cancelled', 'error'],
    ['unknown_ticket', 'Unknown ticket', 'error'],
    ['too_early', 'Too early', 'warning'],
    ['too_late', 'Too late', 'error'],
  ])("the server's %s is shown, felt and announced", async (result, title, haptic) => {
    const services = await renderScanner()
    serveCheckIns({ [ANA.code]: result })

    await showCode(services, ANA.code)

    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(services.haptics.calls).toEqual([haptic])
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(title),
    )
  })

  test.each([
    ['Already checked in at 08:02', { bookings: [{ ...ANA, ...CHECKED_IN }] }],
    ['Cancelled', { bookings: [{ ...ANA, status: 'cancelled' }] }],
    ['Too early', { startsAt: '2027-01-11T09:06:00+08:00' }],
    ['Too late', { startsAt: '2027-01-11T07:04:00+08:00' }],
  ])('offline, "%s" comes from the cache and queues nothing', async (title, changes) => {
    const services = await renderScanner([buildRosterClass(changes)])
    await setOnline(services, false)

    await showCode(services, ANA.code)

    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(screen.queryByText(/will sync/)).toBeNull()
  })

  test("offline, a ticket of the trainer's other class names that class", async () => {
    const startsAt = '2027-01-12T17:30:00+08:00'
    const other = buildRosterClass({ bookings: [BUDI], id: 'other', startsAt, title: 'Splits Lab' })
    const services = await renderScanner([buildRosterClass({ bookings: [ANA] }), other])
    await setOnline(services, false)

    await showCode(services, BUDI.code)

    expect(screen.getByText('Splits Lab · Tomorrow, 17:30')).toBeOnTheScreen()
  })

  test('a class that was given to another trainer is the wrong class', async () => {
    const services = await renderScanner()
    server.onPost('/checkins').reply(404, buildError('class_not_found'))

    await showCode(services, ANA.code)

    expect(screen.getByText('Wrong class')).toBeOnTheScreen()
  })

  test.each(['https://example.com/menu', '', `${ANA.code}\n`, 'constructor'])(
    'the content %j is an unknown ticket, without a request',
    async (content) => {
      const services = await renderScanner()

      await showCode(services, content)

      expect(screen.getByText('Unknown ticket')).toBeOnTheScreen()
      expect(getCheckIns()).toEqual([])
    },
  )
})

describe('consecutive scans', () => {
  test('a code held in view counts as one scan', async () => {
    const services = await renderScanner()

    act(() => services.camera.holdCode(ANA.code))
    await advanceTime(2 * VERDICT_DURATION_MS)

    expect(getCheckIns()).toHaveLength(1)
    expect(screen.getByText('Checked in: Ana, party 3')).toBeOnTheScreen()
  })

  test('two codes in view together count as one scan each', async () => {
    const services = await renderScanner()

    act(() => [ANA, BUDI, ANA, BUDI].forEach(({ code }) => services.camera.showCode(code)))
    await advanceTime(100)

    expect(getCheckIns().map(({ code }) => code)).toEqual([ANA.code, BUDI.code])
  })

  test('a code shown again is already checked in, offline too', async () => {
    const services = await renderScanner()
    await setOnline(services, false)

    await showCode(services, ANA.code)
    await showCode(services, ANA.code)

    expect(screen.getByText('Already checked in at 08:05')).toBeOnTheScreen()
  })

  test('the verdict gives way to the prompt', async () => {
    const services = await renderScanner()
    await showCode(services, ANA.code)

    await advanceTime(VERDICT_DURATION_MS)

    expect(screen.getByText("Hold the ticket's QR code in the frame")).toBeOnTheScreen()
  })
})

describe('camera', () => {
  test('the torch can be turned on', async () => {
    const { camera } = await renderScanner()

    await pressControl('Turn torch on')

    expect(camera.scannerProps.torch).toBe(true)
  })

  test('it stops in the background', async () => {
    const { camera } = await renderScanner()

    await setAppState('background')

    expect(camera.scannerProps.isActive).toBe(false)
  })

  test('it stops when the scanner is closed', async () => {
    const { camera } = await renderScanner()

    await pressControl('Close')

    expect(camera.scannerProps?.isActive).toBeFalsy()
  })

  test('a denied permission links to the settings', async () => {
    const services = createFakeServices()
    services.camera.permission.promptResult = 'denied'
    await renderScanner(undefined, services)

    await pressControl('Open settings')

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen()
    expect(services.linking.calls).toEqual([{ app: 'settings' }])
  })

  test('it starts after the permission is granted in the settings', async () => {
    const services = createFakeServices()
    services.camera.permission.status = 'denied'
    await renderScanner(undefined, services)

    await setAppState('background')
    services.camera.permission.status = 'granted'
    await setAppState('active')

    expect(services.camera.scannerProps.isActive).toBe(true)
  })

  test('a missing camera is explained', async () => {
    const services = createFakeServices()
    services.camera.backCamera = null

    await renderScanner(undefined, services)

    expect(screen.getByText('No camera found')).toBeOnTheScreen()
  })

  test('it can be restarted after a failure', async () => {
    const { camera } = await renderScanner()
    act(() => camera.scannerProps.onError(new Error('Camera in use')))

    await pressControl('Try again')

    expect(camera.scannerProps.isActive).toBe(true)
  })
})
