import { screen } from '@testing-library/react-native'
import { pressControl, setOnline } from '../support/render'
import { server } from '../support/server'
import { openCards, PRODUCT, reopenCards } from './support'

test('a package shows its credits, validity, services and price', async () => {
  server.onGet('/cards').reply(200, [PRODUCT])

  await openCards('packages')

  expect(screen.getByText('5 group class credits · valid 30 days')).toBeVisible()
  expect(screen.getByText('Mat included')).toBeVisible()
  expect(screen.getByText('Rp 650.000')).toBeVisible()
  expect(screen.getByText('Rp 130.000 a class')).toBeVisible()
})

test('a service that only one studio includes names that studio', async () => {
  const includedServices = [...PRODUCT.includedServices, { name: 'Towel', onlyAt: ['Canggu'] }]
  server.onGet('/cards').reply(200, [{ ...PRODUCT, includedServices }])

  await openCards('packages')

  expect(screen.getByText('Mat and Towel (Canggu) included')).toBeVisible()
})

test('an empty catalogue says so', async () => {
  await openCards('packages')

  expect(screen.getByText('No packages on sale')).toBeVisible()
})

test('a catalogue that failed to load can be retried', async () => {
  server.onGet('/cards').networkError()
  await openCards('packages')
  server.onGet('/cards').reply(200, [PRODUCT])

  await pressControl('Try again')

  expect(screen.getByText('Flex 5')).toBeVisible()
})

test('offline, the stored catalogue shows and buying is paused', async () => {
  server.onGet('/cards').reply(200, [PRODUCT])
  const { services } = await openCards('packages')
  server.onGet('/cards').networkError()

  await reopenCards('packages', services)
  await setOnline(services, false)

  expect(screen.getByText('Offline. Buying is paused.')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Buy Flex 5' })).toBeDisabled()
})
