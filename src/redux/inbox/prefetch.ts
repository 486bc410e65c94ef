import { api } from '../../api/generated'
import type { AppThunk } from '../store'
import { selectLatestPage, selectThreads } from '.'

/** Stores the latest page of each thread that has changed, so that a new reply reads offline. */
export function prefetchChangedThreads(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, lastMessage } of selectThreads(getState()) ?? []) {
      const stored = selectLatestPage(getState(), id)?.items[0]
      if (lastMessage?.id !== stored?.id || lastMessage?.transcript !== stored?.transcript) {
        void dispatch(api.util.prefetch('listMessages', { id }, { force: true }))
      }
    }
  }
}
