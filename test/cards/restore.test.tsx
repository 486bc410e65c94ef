import { screen } from '@testing-library/react-native'
import Restore from '../../src/screens/cards/Restore'
import { buildBooking, buildMemberCard } from '../support/builders'
import {
  fillField,
  navigateTo,
  pressControl,
  renderApp,
  renderScreen,
  setOnline,
} from '../support/render'
import { buildError, getRequests, serveBookings, server, serveMemberCards } from '../support/server'

async function submitEmail(email = 'ana@example.com') {
  await fillField('Email', email)
  await pressControl('Send me a code')
}

async function submitCode(code = '123456') {
  await submitEmail()
  await fillField('Code', code)
  await pressControl('Move to this phone')
}

beforeEach(() => {
  server.onPost('/restore/code').reply(204)
  server.onPost('/restore').reply(() => {
    serveMemberCards([buildMemberCard()])
    serveBookings([buildBooking()])
    return [200, { bookingCount: 1, cardCount: 1, waitlistEntryCount: 0 }]
  })
})

describe('the forms', () => {
  let services

  beforeEach(async () => {
    services = (await renderScreen(Restore)).services
  })

  test('the email is sent trimmed and in lower case', async () => {
    await submitEmail(' Ana@Example.com ')

    expect(getRequests('post', '/restore/code')[0].body).toEqual({ email: 'ana@example.com' })
  })

  test('an email that the server refuses is marked as invalid', async () => {
    server.onPost('/restore/code').reply(422, buildError('invalid_request'))

    await submitEmail('ana@studio.test')

    expect(screen.getByText('Invalid email')).toBeVisible()
  })

  test('a rate limit says how long to wait', async () => {
    server.onPost('/restore/code').reply(429, buildError('rate_limited', { retryAfterSec: 1490 }))

    await submitEmail()

    expect(screen.getByText(/Try again in 25 minutes/)).toBeVisible()
  })

  test('offline, no code can be requested', async () => {
    await setOnline(services, false)

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled()
  })

  test('a pasted code is reduced to its digits', async () => {
    await submitCode(' 123 456\n')

    expect(getRequests('post', '/restore')[0].body).toEqual({
      code: '123456',
      email: 'ana@example.com',
    })
  })

  test('an incomplete code uses no attempt', async () => {
    await submitCode('123')

    expect(screen.getByText('Enter the 6 digits from the email')).toBeVisible()
    expect(getRequests('post', '/restore')).toEqual([])
  })

  test.each([
    ['wrong_code', /^Wrong code/],
    ['code_expired', /has expired/],
    ['too_many_attempts', /^Too many wrong codes/],
  ])('the refusal %s is explained', async (code, message) => {
    server.onPost('/restore').reply(409, buildError(code))

    await submitCode()

    expect(screen.getByText(message)).toBeVisible()
  })

  test('a new code can be requested for the same email', async () => {
    await submitEmail()

    await pressControl('Send a new code')

    expect(getRequests('post', '/restore/code').map(({ body }) => body.email)).toEqual([
      'ana@example.com',
      'ana@example.com',
    ])
  })
})

describe('in the app', () => {
  beforeEach(async () => {
    await renderApp()
    await navigateTo('Restore')
  })

  test('restored cards are on My cards', async () => {
    await submitCode()

    await pressControl('See my cards')

    expect(screen.getByText('5 of 5 credits left')).toBeVisible()
  })

  test('restored tickets are on Tickets', async () => {
    await submitCode()

    await pressControl('See my tickets')

    expect(screen.getByText('Deep Stretch')).toBeVisible()
  })
})
