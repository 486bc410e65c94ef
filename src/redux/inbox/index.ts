import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { api, type MessagePage, type ThreadResponse } from '../../api/generated'
import { getTimestamp } from '../../global/dates'
import { clientErased } from '../events'
import { persistSlice } from '../persistSlice'
import { selectStudio } from '../schedule'
import type { RootState } from '../store'

export const MAX_OUTBOX_LENGTH = 50

/** A text of the client that no fetched page holds yet. */
export type OutgoingMessage = {
  createdAt: string
  /** Why the last attempt failed. */
  errorCode?: string
  idempotencyKey: string
  /** The server's time of the message, once the server has accepted it. */
  sentAt?: string
  studioId: string
  text: string
}

type InboxState = {
  draftsByStudioId: Record<string, string>
  /** Only the latest page of each thread is kept, which bounds the stored history. */
  latestPagesByThreadId: Record<string, MessagePage>
  outbox: OutgoingMessage[]
  /** The idempotency keys of the messages being sent, in order. */
  sendQueue: string[]
  /** Null until the first response. */
  threads: ThreadResponse[] | null
}

type SendOutcome = Pick<OutgoingMessage, 'errorCode' | 'idempotencyKey' | 'sentAt'>

const initialState: InboxState = {
  draftsByStudioId: {},
  latestPagesByThreadId: {},
  outbox: [],
  sendQueue: [],
  threads: null,
}

/** Whether `page` holds the message, or is so recent that the message is on an earlier page. */
function isCoveredByPage({ idempotencyKey, sentAt }: OutgoingMessage, page: MessagePage): boolean {
  return page.items.some(
    (item) =>
      item.idempotencyKey === idempotencyKey ||
      (sentAt !== undefined && getTimestamp(item.sentAt) > getTimestamp(sentAt)),
  )
}

const slice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ studioId: string; text: string }>) {
      state.draftsByStudioId[payload.studioId] = payload.text
    },
    messageComposed(state, { payload }: PayloadAction<OutgoingMessage>) {
      state.outbox.push(payload)
    },
    messageDiscarded(state, { payload: key }: PayloadAction<string>) {
      state.outbox = state.outbox.filter(({ idempotencyKey }) => idempotencyKey !== key)
    },
    sendFinished(state, { payload }: PayloadAction<SendOutcome>) {
      state.sendQueue = state.sendQueue.filter((key) => key !== payload.idempotencyKey)
      state.outbox = state.outbox.map((message) =>
        message.idempotencyKey === payload.idempotencyKey ? { ...message, ...payload } : message,
      )
    },
    sendsQueued(state, { payload: keys }: PayloadAction<string[]>) {
      state.sendQueue = [...new Set([...state.sendQueue, ...keys])]
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(clientErased, () => initialState)
      .addMatcher(api.endpoints.listThreads.matchFulfilled, (state, { payload: threads }) => {
        state.threads = threads
        state.latestPagesByThreadId = Object.fromEntries(
          Object.entries(state.latestPagesByThreadId).filter(([threadId]) =>
            threads.some(({ id }) => id === threadId),
          ),
        )
      })
      .addMatcher(api.endpoints.openThread.matchFulfilled, (state, { payload: thread }) => {
        const others = state.threads?.filter(({ studioId }) => studioId !== thread.studioId)
        state.threads = [thread, ...(others ?? [])]
      })
      .addMatcher(api.endpoints.listMessages.matchFulfilled, (state, { meta, payload: page }) => {
        const { cursor, id: threadId } = meta.arg.originalArgs
        const thread = state.threads?.find(({ id }) => id === threadId)
        if (thread && !cursor) {
          state.latestPagesByThreadId[threadId] = page
          state.outbox = state.outbox.filter(
            (message) => message.studioId !== thread.studioId || !isCoveredByPage(message, page),
          )
        }
      })
  },
  selectors: {
    selectDraft: (state, studioId: string) => state.draftsByStudioId[studioId] ?? '',
    selectLatestPage: (state, threadId: string | undefined) =>
      threadId === undefined ? undefined : state.latestPagesByThreadId[threadId],
    selectOutbox: (state) => state.outbox,
    selectSendQueue: (state) => state.sendQueue,
    selectThread: (state, studioId: string) =>
      state.threads?.find((thread) => thread.studioId === studioId),
    selectThreads: (state) => state.threads,
  },
})

export const { draftSaved, messageComposed, messageDiscarded, sendFinished, sendsQueued } =
  slice.actions
export const {
  selectDraft,
  selectLatestPage,
  selectOutbox,
  selectSendQueue,
  selectThread,
  selectThreads,
} = slice.selectors

/** Leaves out the thread of a closed studio, which the Inbox does not list. */
export function selectUnreadCount(state: RootState): number {
  return (selectThreads(state) ?? [])
    .filter(({ studioId }) => selectStudio(state, studioId))
    .reduce((total, { unreadCount }) => total + unreadCount, 0)
}

export default persistSlice(slice, {
  version: 1,
  whitelist: ['draftsByStudioId', 'latestPagesByThreadId', 'outbox', 'threads'],
})
