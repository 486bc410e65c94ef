import { act } from '@testing-library/react-native'
import type { MessageResponse } from '../../src/api/generated'
import { CANGGU } from '../support/builders'
import { NOW } from '../support/clock'
import { FakeWebSocket } from '../support/FakeWebSocket'
import { navigateTo, renderApp, waitForIdle } from '../support/render'
import { server } from '../support/server'

export const MESSAGES_PATH = '/threads/thread/messages'

const PAGE_SIZE = 50

export function buildText(text, changes: Partial<MessageResponse> = {}): MessageResponse {
  return {
    durationSec: null,
    from: 'studio',
    height: null,
    id: text,
    idempotencyKey: null,
    kind: 'text',
    sentAt: NOW,
    text,
    threadId: 'thread',
    transcript: null,
    transcriptState: 'none',
    width: null,
    ...changes,
  }
}

export function buildVoice(id, changes: Partial<MessageResponse> = {}): MessageResponse {
  const media = { durationSec: 20, mediaUrl: `http://api.test/media/${id}`, text: null }
  return buildText(id, { ...media, kind: 'voice', transcriptState: 'failed', ...changes })
}

export function buildVideo(id): MessageResponse {
  return buildVoice(id, { height: 720, kind: 'video', transcriptState: 'none', width: 1280 })
}

/** Returns "Message 1" to "Message N", oldest first. */
export function buildHistory(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => buildText(`Message ${index + 1}`))
}

/** Mocks the endpoints of the thread with Canggu. `messages` are oldest first. */
export function serveChat(messages: MessageResponse[] = [], unreadCount = 0) {
  const chat = { isOpen: messages.length > 0, messages, storeMessage, unreadCount }

  function buildThread() {
    const lastMessage = chat.messages.at(-1) ?? null
    return { id: 'thread', lastMessage, studioId: CANGGU.id, unreadCount: chat.unreadCount }
  }

  function storeMessage({ data, headers }) {
    const idempotencyKey = headers['Idempotency-Key']
    if (!chat.messages.some((message) => message.idempotencyKey === idempotencyKey)) {
      chat.messages.push(buildText(JSON.parse(data).text, { from: 'client', idempotencyKey }))
    }
    return [201, chat.messages.find((message) => message.idempotencyKey === idempotencyKey)]
  }

  server.onGet('/threads').reply(() => [200, chat.isOpen ? [buildThread()] : []])
  server.onPost('/threads').reply(() => {
    chat.isOpen = true
    return [200, buildThread()]
  })
  server.onGet(MESSAGES_PATH).reply(({ params }) => {
    const end = Number(params?.cursor ?? chat.messages.length)
    const start = Math.max(0, end - PAGE_SIZE)
    const items = chat.messages.slice(start, end).reverse()
    return [200, { items, nextCursor: start > 0 ? String(start) : null }]
  })
  server.onPost(MESSAGES_PATH).reply(storeMessage)
  server.onPost('/threads/thread/read').reply(() => {
    chat.unreadCount = 0
    return [204]
  })
  return chat
}

export function navigateToChat() {
  return navigateTo('Chat', { studioId: CANGGU.id })
}

export async function renderChat(messages: MessageResponse[] = [], unreadCount = 0) {
  const chat = serveChat(messages, unreadCount)
  const { services } = await renderApp()
  await navigateToChat()
  return { chat, services }
}

/** Sends the live event that follows a change of a thread. */
export async function emitInboxChange() {
  const socket = FakeWebSocket.instances.at(-1)
  act(() =>
    socket.emitMessage({
      changes: [{ day: null, studioId: null, topic: 'inbox' }],
      type: 'changes',
    }),
  )
  await waitForIdle()
}
