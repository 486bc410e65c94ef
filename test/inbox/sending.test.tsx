import { screen } from '@testing-library/react-native'
import { fillField, pressControl, restartApp, setOnline } from '../support/render'
import { buildError, getRequests, server, withholdReply } from '../support/server'
import { buildText, emitInboxChange, MESSAGES_PATH, navigateToChat, renderChat } from './support'

async function sendText(text) {
  await fillField('Message', text)
  await pressControl('Send')
}

/** Opens a chat in which "Hello" has failed to send. The server works again afterwards. */
async function renderFailedMessage() {
  const app = await renderChat([buildText('Welcome')])
  server.onPost(MESSAGES_PATH).timeout()
  await sendText('Hello')
  server.onPost(MESSAGES_PATH).reply(app.chat.storeMessage)
  return app
}

function getSentTexts(chat) {
  return chat.messages.filter(({ from }) => from === 'client').map(({ text }) => text)
}

test('a client who has never written sends a first message', async () => {
  const { chat } = await renderChat()

  await sendText('  Hello ')

  expect(getSentTexts(chat)).toEqual(['Hello'])
  expect(screen.getAllByText('Hello')).toHaveLength(1)
})

test('a text appears before the server answers', async () => {
  await renderChat([buildText('Welcome')])
  server.onPost(MESSAGES_PATH).reply(withholdReply)

  await sendText('Hello')

  expect(screen.getByText('Hello')).toBeOnTheScreen()
  expect(screen.getByText('Sending…')).toBeOnTheScreen()
})

test('a second text waits for the first, so that their order holds', async () => {
  await renderChat([buildText('Welcome')])
  server.onPost(MESSAGES_PATH).reply(withholdReply)

  await sendText('First')
  await sendText('Second')

  expect(getRequests('post', MESSAGES_PATH).map(({ body }) => body.text)).toEqual(['First'])
})

test('a text that failed stays on screen', async () => {
  await renderFailedMessage()

  expect(screen.getByText('Hello')).toBeOnTheScreen()
  expect(screen.getByText('Not sent')).toBeOnTheScreen()
})

test('a retry repeats the idempotency key', async () => {
  await renderFailedMessage()

  await pressControl('Resend')

  const [first, second] = getRequests('post', MESSAGES_PATH)
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key'])
  expect(screen.queryByText('Not sent')).toBeNull()
})

test('a text that arrived despite a timeout is shown once', async () => {
  const { chat } = await renderFailedMessage()

  chat.storeMessage(server.history.post.find(({ url }) => url === MESSAGES_PATH))
  await emitInboxChange()

  expect(screen.getAllByText('Hello')).toHaveLength(1)
  expect(screen.queryByText('Not sent')).toBeNull()
})

test('a failed text is sent when the connection returns', async () => {
  const { chat, services } = await renderFailedMessage()
  await setOnline(services, false)

  await setOnline(services, true)

  expect(getSentTexts(chat)).toEqual(['Hello'])
})

test('a failed text is sent after a restart', async () => {
  const { chat, services } = await renderFailedMessage()

  await restartApp(services)

  expect(getSentTexts(chat)).toEqual(['Hello'])
})

test('a failed text can be deleted', async () => {
  await renderFailedMessage()

  await pressControl('Delete')

  expect(screen.queryByText('Hello')).toBeNull()
})

test('the rate limit is named as the cause', async () => {
  await renderChat([buildText('Welcome')])
  server.onPost(MESSAGES_PATH).reply(429, buildError('rate_limited'))

  await sendText('Hello')

  expect(screen.getByText('Not sent. Too many messages for now.')).toBeOnTheScreen()
})

test('white space alone cannot be sent', async () => {
  await renderChat()

  await fillField('Message', ' \n ')

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('an overlong text cannot be sent, and says by how much', async () => {
  await renderChat()

  await fillField('Message', '🙏'.repeat(2003))

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  expect(screen.getByText('Too long by 3 characters')).toBeOnTheScreen()
})

test('a draft survives leaving the chat', async () => {
  await renderChat()
  await fillField('Message', 'Half a sent')

  await pressControl('Back')
  await navigateToChat()

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a sent')
})
