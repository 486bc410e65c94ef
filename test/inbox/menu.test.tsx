import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { CANGGU } from '../support/builders'
import { NOW } from '../support/clock'
import { fillField, pressControl, waitForIdle } from '../support/render'
import { buildError, DEVICE_TOKEN, getRequests, server } from '../support/server'
import { buildText, emitInboxChange, renderChat } from './support'

const REQUEST_PATH = '/deletion-request'

async function renderMenu(requestedAt = null) {
  server.onGet(REQUEST_PATH).reply(200, { requestedAt })
  server.onPut(REQUEST_PATH).reply(200, { requestedAt: NOW })
  server.onDelete(REQUEST_PATH).reply(204)
  const app = await renderChat()
  await pressControl('More options')
  return app
}

async function eraseClient() {
  server.onPost('/devices').reply(201, { deviceToken: 'new-token' })
  server
    .onGet('/threads')
    .reply(({ headers }) =>
      headers.Authorization.includes(DEVICE_TOKEN) ? [410, buildError('client_erased')] : [200, []],
    )

  await emitInboxChange()
  await waitForIdle()
}

test('the menu calls the studio', async () => {
  const { services } = await renderMenu()

  await pressControl('Call Lentur Canggu')

  expect(JSON.stringify(services.linking.calls)).toContain(CANGGU.phone)
})

test('the menu states what is collected and that it is never sold', async () => {
  await renderMenu()

  expect(screen.getByText(/only your name, email and phone.*never sell/)).toBeOnTheScreen()
})

test('keeping the data files no request', async () => {
  await renderMenu()

  await pressControl('Delete my data')
  await pressControl('Keep my data')

  expect(getRequests('put', REQUEST_PATH)).toEqual([])
})

test('a confirmed deletion files a request', async () => {
  await renderMenu()

  await pressControl('Delete my data')
  await pressControl('Delete my data')

  expect(getRequests('put', REQUEST_PATH)).toHaveLength(1)
  expect(screen.getByText('Request sent. The studio will erase your data.')).toBeOnTheScreen()
})

test('a request that failed shows its error in the sheet', async () => {
  await renderMenu()
  server.onPut(REQUEST_PATH).networkError()

  await pressControl('Delete my data')
  await pressControl('Delete my data')

  expect(screen.getByRole('alert', { name: /can't reach the studio/ })).toBeOnTheScreen()
})

test('an open request can be withdrawn', async () => {
  await renderMenu(NOW)

  await pressControl('Withdraw my request')

  expect(getRequests('delete', REQUEST_PATH)).toHaveLength(1)
})

test('client_erased clears the messages and the draft from the phone', async () => {
  await renderChat([buildText('About your back')])
  await fillField('Message', 'My back')

  await eraseClient()

  expect(screen.queryByText('About your back')).toBeNull()
  expect(await AsyncStorage.getItem('persist:inbox')).not.toContain('back')
})

test('an erased phone carries on as a new client', async () => {
  await renderChat([buildText('About your back')])

  await eraseClient()
  await pressControl('Back')
  await pressControl('Tickets', 'tab')

  expect(screen.getByText('No bookings yet')).toBeOnTheScreen()
})
