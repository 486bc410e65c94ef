import { screen, within } from '@testing-library/react-native'
import { openDetails } from '../support/booking'
import { buildBooking, buildMemberCard, buildSession, CONTACT } from '../support/builders'
import { fillField, pressControl, restartApp, setOnline } from '../support/render'
import { buildError, getRequests, serveMemberCards, server, serveSessions } from '../support/server'

function getSentBodies() {
  return getRequests('post', '/bookings').map(({ body }) => body)
}

beforeEach(() => {
  server.onPost('/bookings').reply(201, buildBooking())
})

test('Confirm sends the order with the total that it showed', async () => {
  await openDetails({ extras: ['Mat'], partySize: 3 })

  await pressControl('Confirm')

  expect(getSentBodies()).toEqual([
    {
      ...CONTACT,
      expectedTotal: 510_000,
      guestNames: [],
      memberCardId: null,
      partySize: 3,
      services: [{ qty: 3, serviceId: 'mat' }],
      sessionId: 'deep-stretch',
    },
  ])
})

test('back from the new ticket is the schedule', async () => {
  await openDetails()
  await pressControl('Confirm')

  await pressControl('Back')

  expect(screen.getByRole('switch', { name: 'Free now' })).toBeVisible()
})

test('the last booking prefills the details after a restart', async () => {
  const { services } = await openDetails({ actions: [] })
  await fillField('Name', 'Ana Putri')
  await fillField('Phone', '0812 3456 7890')
  await fillField('Email', 'ana@example.com')
  await pressControl('Confirm')

  await restartApp(services)
  await pressControl(/Deep Stretch/)
  await pressControl('Book')

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+62 812 3456 7890')
})

test.each([
  ['Phone', '12ab', 'Invalid phone'],
  ['Email', 'ana@', 'Invalid email'],
  ['Name', 'A', 'Enter a name of 2 to 60 characters'],
])('%s "%s" blocks Confirm with "%s"', async (label, text, message) => {
  await openDetails()
  await fillField(label, text)

  await pressControl('Confirm')

  expect(screen.getByText(message)).toBeVisible()
  expect(getSentBodies()).toEqual([])
})

test('Confirm is disabled offline', async () => {
  const { services } = await openDetails()

  await setOnline(services, false)

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
})

test('typed text survives a step back to the class', async () => {
  await openDetails()
  await fillField('Name', 'Budi')

  await pressControl('Back')
  await pressControl('Book')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Budi')
})

describe('guest names', () => {
  test('are sent without the empty ones', async () => {
    await openDetails({ partySize: 3 })
    await pressControl(/Guest names/)
    await fillField('Guest 2', ' Budi ')

    await pressControl('Confirm')

    expect(getSentBodies()[0].guestNames).toEqual(['Budi'])
  })

  test('show their error, also when the section was closed', async () => {
    await openDetails()
    await pressControl(/Guest names/)
    await fillField('Guest', 'b'.repeat(41))
    await pressControl(/Guest names/)

    await pressControl('Confirm')

    expect(screen.getByText('Use at most 40 characters')).toBeVisible()
  })

  test('read "Child\'s name" for a kids class', async () => {
    await openDetails({ session: buildSession({ type: 'kids' }) })

    expect(screen.getByLabelText("Child's name")).toBeVisible()
  })
})

describe('a member card', () => {
  test('is on by default, and itemizes the total', async () => {
    serveMemberCards([buildMemberCard({ creditsLeft: 2 })])

    await openDetails({ extras: ['Mat'], partySize: 3 })

    expect(screen.getByRole('switch', { name: /Use my Flex 5 card/ })).toBeChecked()
    expect(screen.getByText('2 credits left · covers 2 of 3 people')).toBeVisible()
    expect(screen.getAllByText(/×/).map(({ props }) => props.children)).toEqual([
      'Class × 1',
      'Class × 2, with card',
      'Mat × 3, included',
    ])
  })

  test('is sent with the reduced total', async () => {
    serveMemberCards([buildMemberCard()])
    await openDetails({ partySize: 2 })

    await pressControl('Confirm')

    expect(getSentBodies()).toMatchObject([{ expectedTotal: 0, memberCardId: 'flex' }])
  })

  test('is left out when switched off', async () => {
    serveMemberCards([buildMemberCard()])
    await openDetails()

    await pressControl(/Use my Flex 5 card/, 'switch')
    await pressControl('Confirm')

    expect(getSentBodies()).toMatchObject([{ expectedTotal: 150_000, memberCardId: null }])
  })

  test('for group classes is not offered on a private class', async () => {
    serveMemberCards([buildMemberCard()])

    await openDetails({ session: buildSession({ type: 'private' }) })

    expect(screen.queryByRole('switch')).toBeNull()
  })
})

describe('a refusal', () => {
  test('for a filled class says "Only N spots left" and resets the stepper', async () => {
    await openDetails({ partySize: 4 })
    serveSessions([buildSession({ spotsLeft: 2 })])
    server.onPost('/bookings').reply(409, buildError('class_full', { spotsLeft: 2 }))

    await pressControl('Confirm')

    expect(screen.getByText('Only 2 spots left')).toBeVisible()
    expect(within(screen.getByLabelText('Party size')).getByText('2')).toBeVisible()
  })

  test('for the last spot offers the waitlist', async () => {
    await openDetails()
    serveSessions([buildSession({ spotsLeft: 0 })])
    server.onPost('/bookings').reply(409, buildError('class_full', { spotsLeft: 0 }))

    await pressControl('Confirm')

    expect(screen.getByRole('button', { name: 'Join the waitlist' })).toBeEnabled()
  })

  test('for a changed price shows the new total, which the next Confirm accepts', async () => {
    await openDetails()
    server.onPost('/bookings').reply(409, buildError('price_changed', { total: 175_000 }))
    await pressControl('Confirm')
    expect(screen.getByText('The price has changed. The total is now Rp 175.000.')).toBeVisible()

    await pressControl('Confirm')

    expect(getSentBodies().map(({ expectedTotal }) => expectedTotal)).toEqual([150_000, 175_000])
  })

  test('for a withdrawn extra drops it from the order', async () => {
    await openDetails({ extras: ['Mat'] })
    server.onGet('/studios/canggu/services').reply(200, [])
    server.onPost('/bookings').reply(409, buildError('service_not_offered'))
    await pressControl('Confirm')

    await pressControl('Confirm')

    expect(getSentBodies()[1]).toMatchObject({ expectedTotal: 150_000, services: [] })
  })

  test('for a contact field shows under that field', async () => {
    await openDetails()
    const fields = [{ code: 'invalid_email', field: 'email' }]
    server.onPost('/bookings').reply(422, buildError('invalid_request', { fields }))

    await pressControl('Confirm')

    expect(screen.getByText('Invalid email')).toBeVisible()
  })
})
