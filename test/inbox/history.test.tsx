import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'
import { buildChatRows, mergeLatestPage } from '../../src/global/chat'
import { CANGGU } from '../support/builders'
import { advanceTime } from '../support/clock'
import { pressControl, renderApp, restartApp, waitForIdle } from '../support/render'
import { server } from '../support/server'
import {
  buildHistory,
  buildText,
  emitInboxChange,
  MESSAGES_PATH,
  navigateToChat,
  renderChat,
  serveChat,
} from './support'

function getLoadedTexts() {
  const rows = screen.UNSAFE_getByProps({ testID: 'chat-list' }).props.data
  return rows.filter(({ type }) => type === 'message').map(({ message }) => message.text)
}

async function scrollToOldestMessage() {
  fireEvent(screen.getByTestId('chat-list'), 'startReached')
  await advanceTime()
}

function buildPage(texts, nextCursor) {
  return { items: texts.map((text) => buildText(text)), nextCursor }
}

test('a reply appears on a live event', async () => {
  const { chat } = await renderChat([buildText('Welcome')])

  chat.messages.push(buildText('See you'))
  await emitInboxChange()

  expect(screen.getByText('See you')).toBeOnTheScreen()
})

test('a reply appears by polling while the socket is down', async () => {
  const { chat } = await renderChat([buildText('Welcome')])

  chat.messages.push(buildText('See you'))
  await advanceTime(60_000)
  await waitForIdle()

  expect(screen.getByText('See you')).toBeOnTheScreen()
})

test('recent history reads offline, also if the chat was never opened', async () => {
  serveChat([buildText('Welcome'), buildText('See you')])
  const { services } = await renderApp()
  server.reset()
  server.onAny().networkError()

  await restartApp(services)
  await navigateToChat()

  expect(screen.getByText('Welcome')).toBeOnTheScreen()
})

test('scrolling back loads the earlier page', async () => {
  await renderChat(buildHistory(60))

  await scrollToOldestMessage()

  expect(getLoadedTexts()).toEqual(buildHistory(60).map(({ text }) => text))
})

test('an earlier page that failed is retried', async () => {
  const { chat } = await renderChat(buildHistory(60))
  server.onGet(MESSAGES_PATH).networkError()
  await scrollToOldestMessage()
  serveChat(chat.messages)

  await pressControl('Try again')

  expect(getLoadedTexts()).toHaveLength(60)
})

test('a new reply keeps the earlier pages', async () => {
  const { chat } = await renderChat(buildHistory(60))
  await scrollToOldestMessage()

  chat.messages.push(buildText('See you'))
  await emitInboxChange()

  expect(getLoadedTexts()).toHaveLength(61)
})

test('a chat of 2,000 loaded messages renders only the visible rows', async () => {
  await renderChat(buildHistory(2000))

  for (let pageNumber = 2; pageNumber <= 40; pageNumber += 1) {
    await scrollToOldestMessage()
  }

  expect(getLoadedTexts()).toHaveLength(2000)
  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(40)
})

test('only the latest page is stored', async () => {
  await renderChat(buildHistory(120))

  await scrollToOldestMessage()
  await waitForIdle()

  const { latestPagesByThreadId } = JSON.parse(await AsyncStorage.getItem('persist:inbox'))
  expect(JSON.parse(latestPagesByThreadId).thread.items).toHaveLength(50)
})

test('earlier messages are dropped when a new page would leave a gap', () => {
  const latestPage = buildPage(['9', '8'], 'before-8')

  expect(mergeLatestPage(buildPage(['2', '1'], null), latestPage)).toEqual(latestPage)
})

test("days are divided at the studio's midnight", () => {
  const messages = ['2027-01-10T16:01:00Z', '2027-01-10T15:59:00Z', '2027-01-10T01:00:00Z'].map(
    (sentAt) => buildText(sentAt, { sentAt }),
  )

  const rows = buildChatRows(messages, [], CANGGU.timezone)

  expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'message', 'day', 'message'])
})
