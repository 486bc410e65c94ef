import { screen } from '@testing-library/react-native'
import { fillField, pressControl, setAppState, setOnline } from '../support/render'
import { buildError, getRequests, server, withholdReply } from '../support/server'
import {
  ANA,
  buildRosterClass,
  CHECKED_IN,
  getCheckIns,
  renderTrainerApp,
  serveCheckIns,
  serveRoster,
} from './support'

const PAYMENTS_URL = `/trainer/bookings/${ANA.id}/payments`

async function openBooking(changes = {}) {
  const services = await renderTrainerApp([buildRosterClass(changes)])
  await pressControl(/Deep Stretch/)
  await pressControl(/^Ana/)
  return services
}

function getPayments() {
  return getRequests('post', PAYMENTS_URL).map(({ body }) => body)
}

describe('checking in from the row', () => {
  test("it sends the booking's code", async () => {
    await openBooking()

    await pressControl('Check in')

    expect(getCheckIns()).toMatchObject([{ code: ANA.code, sessionId: 'deep-stretch' }])
  })

  test('the row changes before the roster is fetched again', async () => {
    await openBooking()
    server.onGet('/trainer/roster').reply(withholdReply)

    await pressControl('Check in')

    expect(screen.getByText('Checked in 08:05')).toBeOnTheScreen()
  })

  test('offline, the row waits to sync', async () => {
    await setOnline(await openBooking(), false)

    await pressControl('Check in')

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen()
  })

  test('a refusal is shown', async () => {
    await openBooking()
    serveCheckIns({ [ANA.code]: 'cancelled' })

    await pressControl('Check in')

    expect(screen.getByRole('alert')).toHaveTextContent('Cancelled')
  })

  test('before the window, it says when check-in opens', async () => {
    await openBooking({ startsAt: '2027-01-11T17:30:00+08:00' })

    expect(screen.getByText('Check-in opens: Today, 16:30')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull()
  })

  test('undo names the scan that it reverts', async () => {
    await openBooking({ bookings: [{ ...ANA, ...CHECKED_IN }] })

    await pressControl('Undo check-in')

    expect(getRequests('post', '/checkins/earlier-scan/undo')).toHaveLength(1)
  })
})

describe('recording a payment', () => {
  test('the amount defaults to the amount due', async () => {
    await openBooking()
    server.onPost(PAYMENTS_URL).reply(201, { amountDue: 0 })

    await pressControl('Record payment')
    await pressControl('QRIS', 'radio')
    await pressControl('Save payment')

    expect(getPayments()).toEqual([{ amount: 150_000, expectedAmountDue: 150_000, method: 'qris' }])
  })

  test.each(['100000', '100.000', 'Rp 100,000'])('%s is read as 100000', async (text) => {
    await openBooking()
    await pressControl('Record payment')

    await fillField('Amount (Rp)', text)
    await pressControl('Save payment')

    expect(getPayments()).toMatchObject([{ amount: 100_000 }])
  })

  test.each(['', '0', '150001'])('the amount "%s" is refused', async (text) => {
    await openBooking()
    await pressControl('Record payment')

    await fillField('Amount (Rp)', text)
    await pressControl('Save payment')

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an amount up to Rp\s150.000/)
  })

  test('a retry after a lost response repeats the first expected amount', async () => {
    await openBooking()
    await pressControl('Record payment')
    await fillField('Amount (Rp)', '50000')
    server.onPost(PAYMENTS_URL).networkError()
    await pressControl('Save payment')
    serveRoster([buildRosterClass({ bookings: [{ ...ANA, amountDue: 100_000 }] })])
    await setAppState('background')
    await setAppState('active')

    await pressControl('Save payment')

    expect(getPayments()[1].expectedAmountDue).toBe(150_000)
  })

  test('a changed amount due is explained', async () => {
    await openBooking()
    server.onPost(PAYMENTS_URL).reply(409, buildError('amount_due_changed', { amountDue: 0 }))

    await pressControl('Record payment')
    await pressControl('Save payment')

    expect(screen.getByRole('alert')).toHaveTextContent(/may already be recorded/)
  })

  test('it is unavailable offline', async () => {
    await setOnline(await openBooking(), false)

    expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled()
  })
})
