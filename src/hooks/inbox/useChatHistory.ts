import { skipToken } from '@reduxjs/toolkit/query'
import { useState } from 'react'
import {
  api,
  type MessagePage,
  type MessageResponse,
  useListMessagesQuery,
} from '../../api/generated'
import { mergeLatestPage } from '../../global/chat'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectLatestPage } from '../../redux/inbox'

const TRANSCRIPT_POLLING_INTERVAL_MS = 5000

/** `complete`: the history has no earlier page. */
export type EarlierStatus = 'complete' | 'failed' | 'idle' | 'loading'

type ChatHistory = {
  earlierStatus: EarlierStatus
  /** The error of the last request for the latest page. */
  error: unknown
  loadEarlier: () => void
  /** Latest first. Undefined until a page is known. */
  messages: MessageResponse[] | undefined
}

type State = { history?: MessagePage; latestPage?: MessagePage }

/** Follows a thread's latest page, and keeps earlier pages in memory while the chat is open. */
export default function useChatHistory(threadId: string | undefined): ChatHistory {
  const dispatch = useAppDispatch()
  const latestPage = useAppSelector((root) => selectLatestPage(root, threadId))
  const isTranscribing = latestPage?.items.some((item) => item.transcriptState === 'pending')
  const { error } = useListMessagesQuery(threadId === undefined ? skipToken : { id: threadId }, {
    pollingInterval: isTranscribing ? TRANSCRIPT_POLLING_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: true,
    skipPollingIfUnfocused: true,
  })
  const [earlierStatus, setEarlierStatus] = useState<EarlierStatus>('idle')
  const [state, setState] = useState<State>({ history: latestPage, latestPage })
  if (state.latestPage !== latestPage) {
    setState({ history: latestPage && mergeLatestPage(state.history, latestPage), latestPage })
  }

  async function fetchEarlierPage(id: string, cursor: string): Promise<void> {
    setEarlierStatus('loading')
    const { data: page } = await dispatch(
      api.endpoints.listMessages.initiate({ cursor, id }, { subscribe: false }),
    )
    setEarlierStatus(page ? 'idle' : 'failed')
    setState(({ history, ...rest }) => ({
      ...rest,
      history:
        page && history?.nextCursor === cursor
          ? { ...page, items: [...history.items, ...page.items] }
          : history,
    }))
  }

  function loadEarlier(): void {
    const cursor = state.history?.nextCursor
    if (threadId !== undefined && cursor && earlierStatus !== 'loading') {
      void fetchEarlierPage(threadId, cursor)
    }
  }

  return {
    earlierStatus: state.history?.nextCursor ? earlierStatus : 'complete',
    error,
    loadEarlier,
    messages: state.history?.items,
  }
}
