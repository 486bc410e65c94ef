import { screen } from '@testing-library/react-native'
import { navigateTo, pressControl, renderApp, restartApp, setAppState } from '../support/render'
import { getRequests, server } from '../support/server'
import {
  buildText,
  buildVoice,
  emitInboxChange,
  navigateToChat,
  renderChat,
  serveChat,
} from './support'

async function renderInbox() {
  const app = await renderApp()
  await navigateTo('Tabs', { screen: 'Inbox' })
  return app
}

test('a client without messages sees "Ask us anything"', async () => {
  await renderInbox()

  expect(screen.getByRole('heading', { name: 'Ask us anything' })).toBeOnTheScreen()
})

test('the empty state opens the chat with a studio', async () => {
  await renderInbox()

  await pressControl('Message Kemang')

  expect(screen.getByRole('heading', { name: 'Lentur Kemang' })).toBeOnTheScreen()
})

test('each studio has one row, with its last message and unread count', async () => {
  serveChat([buildText('Welcome'), buildText('See you')], 2)

  await renderInbox()

  const rows = screen.getAllByRole('button', { name: /^Lentur / })
  expect(rows).toHaveLength(2)
  expect(rows[0]).toHaveAccessibleName('Lentur Canggu, 2 unread messages, See you, 08:05')
})

test('a voice message is previewed by its duration', async () => {
  serveChat([buildVoice('voice')])

  await renderInbox()

  expect(screen.getByText('Voice message · 0:20')).toBeOnTheScreen()
})

test('a live reply puts a badge on the tab', async () => {
  const chat = serveChat([buildText('Welcome')])
  await renderApp()

  chat.messages.push(buildText('See you'))
  chat.unreadCount = 1
  await emitInboxChange()

  expect(screen.getByRole('tab', { name: 'Inbox, 1 new' })).toBeOnTheScreen()
})

test('reading the chat clears the badge', async () => {
  await renderChat([buildText('Welcome')], 1)

  await pressControl('Back')

  expect(screen.getByRole('tab', { name: 'Inbox' })).toBeOnTheScreen()
})

test('a reply is not marked read while the app is in the background', async () => {
  serveChat([buildText('Welcome')], 1)
  await renderApp()
  await setAppState('background')

  await navigateToChat()

  expect(getRequests('post', '/threads/thread/read')).toEqual([])
})

test('a list that failed to load is retried', async () => {
  server.onGet('/threads').networkError()
  await renderInbox()
  serveChat([buildText('Welcome')])

  await pressControl('Try again')

  expect(screen.getByText('Welcome')).toBeOnTheScreen()
})

test('the stored list stays, with a notice, when the server is unreachable', async () => {
  serveChat([buildText('Welcome')])
  const { services } = await renderApp()
  server.onGet('/threads').networkError()

  await restartApp(services)
  await navigateTo('Tabs', { screen: 'Inbox' })

  expect(screen.getByText('Welcome')).toBeOnTheScreen()
  expect(screen.getByText("Couldn't check for new messages.")).toBeOnTheScreen()
})
