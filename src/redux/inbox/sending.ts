import { v4 as createUuid } from 'uuid'
import { getErrorCode } from '../../api/errors'
import { api } from '../../api/generated'
import type { AppThunk } from '../store'
import {
  messageComposed,
  type OutgoingMessage,
  selectOutbox,
  selectSendQueue,
  selectThread,
  sendFinished,
  sendsQueued,
} from '.'

const UNTRACKED = { track: false }

/** Resolves to the server's time of the message. Its key makes a repeated attempt harmless. */
function postMessage(message: OutgoingMessage): AppThunk<Promise<string>> {
  return async (dispatch, getState, { flushStorage }) => {
    const { idempotencyKey, studioId, text } = message
    const { openThread, sendMessage } = api.endpoints
    await flushStorage()
    const thread =
      selectThread(getState(), studioId) ??
      (await dispatch(openThread.initiate({ threadRequest: { studioId } }, UNTRACKED)).unwrap())
    const request = { id: thread.id, 'Idempotency-Key': idempotencyKey, messageRequest: { text } }
    const { sentAt } = await dispatch(sendMessage.initiate(request, UNTRACKED)).unwrap()
    return sentAt
  }
}

/** Sends one message at a time, so that they arrive in the order in which they were written. */
function sendNextMessage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [idempotencyKey] = selectSendQueue(getState())
    if (idempotencyKey === undefined) {
      return
    }
    const message = selectOutbox(getState()).find((item) => item.idempotencyKey === idempotencyKey)
    try {
      const sentAt = message && (await dispatch(postMessage(message)))
      dispatch(sendFinished({ idempotencyKey, sentAt }))
    } catch (error) {
      dispatch(sendFinished({ errorCode: getErrorCode(error), idempotencyKey }))
    }
    await dispatch(sendNextMessage())
  }
}

export function queueMessages(idempotencyKeys: string[]): AppThunk {
  return (dispatch, getState) => {
    const isSending = selectSendQueue(getState()).length > 0
    dispatch(sendsQueued(idempotencyKeys))
    if (!isSending) {
      void dispatch(sendNextMessage())
    }
  }
}

export function sendText(studioId: string, text: string): AppThunk {
  return (dispatch) => {
    const idempotencyKey = createUuid()
    dispatch(
      messageComposed({ createdAt: new Date().toISOString(), idempotencyKey, studioId, text }),
    )
    dispatch(queueMessages([idempotencyKey]))
  }
}

export function resendUnsentMessages(): AppThunk {
  return (dispatch, getState) => {
    const unsent = selectOutbox(getState()).filter(({ sentAt }) => sentAt === undefined)
    if (unsent.length > 0) {
      dispatch(queueMessages(unsent.map(({ idempotencyKey }) => idempotencyKey)))
    }
  }
}
