import type { MessagePage, MessageResponse } from '../api/generated'
import type { OutgoingMessage } from '../redux/inbox'
import { getCalendarDate } from './dates'

/** The server's limit. */
export const MAX_MESSAGE_LENGTH = 2000

type MessageRow = { key: string; time: string } & (
  { message: MessageResponse; type: 'message' } | { message: OutgoingMessage; type: 'outgoing' }
)

export type ChatRow = MessageRow | { key: string; time: string; type: 'day' }

/**
 * Replaces the start of `history` with `latestPage`. Both are ordered latest first. If more than a
 * page has arrived since, the earlier messages are dropped, so that the history has no gap.
 */
export function mergeLatestPage(
  history: MessagePage | undefined,
  latestPage: MessagePage,
): MessagePage {
  const overlapEndId = latestPage.items.at(-1)?.id
  const overlapEndIndex = history?.items.findIndex(({ id }) => id === overlapEndId) ?? -1
  if (!history || overlapEndIndex < 0) {
    return latestPage
  }
  return { ...history, items: [...latestPage.items, ...history.items.slice(overlapEndIndex + 1)] }
}

/** Returns the rows oldest first, with a heading before each day. `messages` are latest first. */
export function buildChatRows(
  messages: MessageResponse[],
  outgoingMessages: OutgoingMessage[],
  timezone: string,
): ChatRow[] {
  const outgoingRows = outgoingMessages.map((message): MessageRow => ({
    key: message.idempotencyKey,
    message,
    time: message.sentAt ?? message.createdAt,
    type: 'outgoing',
  }))
  const messageRows = messages.map((message): MessageRow => ({
    // A sent text keeps its row when the server's copy replaces the local one.
    key: (message.from === 'client' ? message.idempotencyKey : null) ?? message.id,
    message,
    time: message.sentAt,
    type: 'message',
  }))
  const rows = [...messageRows.reverse(), ...outgoingRows]
  const dates = rows.map(({ time }) => getCalendarDate(time, timezone))
  return rows.flatMap((row, index): ChatRow[] =>
    dates[index] === dates[index - 1]
      ? [row]
      : [{ key: `day-${row.key}`, time: row.time, type: 'day' }, row],
  )
}

/** Formats a duration as "1:05". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec)
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`
}
