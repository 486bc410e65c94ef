import { act, screen } from '@testing-library/react-native'
import { createFakeServices } from '../../dev/fakes'
import { advanceTime } from '../support/clock'
import { KEMANG } from '../support/builders'
import { navigateTo, pressControl, setAppState, setOnline, waitForIdle } from '../support/render'
import { server } from '../support/server'
import {
  ANA,
  BUDI,
  buildRosterBooking,
  buildRosterClass,
  CHECKED_IN,
  renderTrainerApp,
  serveRoster,
} from './support'

const SPLITS_LAB = buildRosterClass({
  bookings: [],
  id: 'splits-lab',
  startsAt: '2027-01-14T06:00:00+07:00',
  studio: KEMANG,
  title: 'Splits Lab',
})

function getRow(name) {
  return screen.getByRole('button', { name })
}

async function openClass(changes, services?) {
  await renderTrainerApp([buildRosterClass(changes)], services)
  await pressControl(/Deep Stretch/)
}

describe('Roster home', () => {
  test("classes are listed under their day, in the studio's timezone", async () => {
    await renderTrainerApp([buildRosterClass(), SPLITS_LAB])

    expect(screen.getByText('Today · Monday, 11 January')).toBeOnTheScreen()
    expect(screen.getByText('Thursday, 14 January')).toBeOnTheScreen()
    expect(getRow(/Splits Lab/)).toHaveTextContent(/06:00 – 07:00/)
  })

  test('of 80 classes, only the rows near the screen render', async () => {
    const classes = Array.from({ length: 80 }, (_, index) =>
      buildRosterClass({ id: `class-${index}`, title: `Class ${index}` }),
    )

    await renderTrainerApp(classes)

    expect(screen.getAllByText(/^Class \d+$/).length).toBeLessThan(25)
  })

  test('the count is people', async () => {
    await renderTrainerApp([buildRosterClass({ bookings: [{ ...ANA, ...CHECKED_IN }, BUDI] })])

    expect(getRow(/Deep Stretch/)).toHaveTextContent(/3\/4/)
  })

  test('a cancelled party of 2 leaves a count of 0/3', async () => {
    const cancelled = { ...BUDI, partySize: 2, status: 'cancelled' }

    await renderTrainerApp([buildRosterClass({ bookings: [ANA, cancelled] })])

    expect(getRow(/Deep Stretch/)).toHaveTextContent(/0\/3/)
  })

  test("yesterday's classes leave a cached roster at midnight", async () => {
    const services = await renderTrainerApp([buildRosterClass(), SPLITS_LAB])
    await setOnline(services, false)

    act(() => jest.setSystemTime(new Date('2027-01-12T01:00:00+08:00')))
    await advanceTime(60_000)

    expect(screen.queryByText('Deep Stretch')).toBeNull()
    expect(screen.getByText('No classes today')).toBeOnTheScreen()
  })

  test('an empty roster says so', async () => {
    await renderTrainerApp([])

    expect(screen.getByText('No classes this week')).toBeOnTheScreen()
  })

  test('a failed refresh keeps the roster and shows its time', async () => {
    await renderTrainerApp()
    server.onGet('/trainer/roster').networkError()

    await setAppState('background')
    await setAppState('active')

    expect(screen.getByRole('alert')).toHaveTextContent(/Last updated: Today, 08:05/)
    expect(getRow(/Deep Stretch/)).toBeOnTheScreen()
  })

  test('a first load that fails can be retried', async () => {
    const services = createFakeServices()
    services.secureStorage.isReadable = false
    await renderTrainerApp(undefined, services)
    services.secureStorage.isReadable = true

    await pressControl('Try again')

    expect(getRow(/Deep Stretch/)).toBeOnTheScreen()
  })
})

describe('Class roster', () => {
  test.each([
    [{ services: [{ name: 'Mat', qty: 3 }] }, /Party of 3 · Mat\s×\s3/],
    [{ guestNames: ['Sari', 'Wulan'] }, /With Sari, Wulan/],
    [{}, /Not checked in.*Rp\s150.000 to pay/],
    [{ amountDue: 0, creditsUsed: 3 }, /Member card$/],
    [{ amountDue: 0 }, /Nothing to pay/],
    [{ amountDue: -20_000 }, /Rp\s20.000 refund at the desk/],
    [CHECKED_IN, /Checked in 08:02/],
  ])('a booking with %j shows %s', async (changes, text) => {
    await openClass({ bookings: [{ ...ANA, ...changes }] })

    expect(getRow(/^Ana/)).toHaveTextContent(text)
  })

  test('the phone icon opens the dialer', async () => {
    const services = createFakeServices()
    await openClass({}, services)

    await pressControl('Call Ana')

    expect(services.linking.calls).toEqual([{ app: 'dialer', phoneNumber: ANA.phone }])
  })

  test('an erased client has no phone icon', async () => {
    await openClass({ bookings: [{ ...ANA, phone: null }] })

    expect(screen.queryByRole('button', { name: 'Call Ana' })).toBeNull()
  })

  test('the waitlist shows each position', async () => {
    const entry = { id: 'entry', name: 'Wayan', partySize: 2, phone: ANA.phone, status: 'waiting' }

    await openClass({ waitlist: [entry] })

    expect(screen.getByText('Party of 2 · No. 1 in line')).toBeOnTheScreen()
  })

  test('a full roster renders only the rows near the screen', async () => {
    const bookings = Array.from({ length: 30 }, (_, index) => buildRosterBooking(`Client${index}`))

    await openClass({ bookings })

    expect(screen.getByText('Client0')).toBeOnTheScreen()
    expect(screen.queryByText('Client29')).toBeNull()
  })

  test('a cancelled class cannot be scanned', async () => {
    await openClass({ status: 'cancelled' })

    expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull()
  })

  test('a new booking appears after a refresh', async () => {
    await openClass({ bookings: [ANA] })
    serveRoster([buildRosterClass()])

    await setAppState('background')
    await setAppState('active')

    expect(getRow(/^Budi/)).toBeOnTheScreen()
  })

  test('a class that is not on the roster says so', async () => {
    await renderTrainerApp()

    await navigateTo('Trainer', { params: { sessionId: 'other' }, screen: 'ClassRoster' })
    await waitForIdle()

    expect(screen.getByText('Not on your roster')).toBeOnTheScreen()
  })
})
