import { api, useListStudiosQuery, useListThreadsQuery } from '../../api/generated'
import { useAppDispatch } from '../../redux/hooks'

type InboxStatus = {
  /** The error of the last request for the studios or the threads. */
  error: unknown
  refresh: () => Promise<unknown>
}

export default function useInboxStatus(): InboxStatus {
  const dispatch = useAppDispatch()
  const studiosQuery = useListStudiosQuery()
  const threadsQuery = useListThreadsQuery()
  return {
    error: threadsQuery.error ?? studiosQuery.error,
    refresh: () => {
      const requests = [studiosQuery.refetch(), threadsQuery.refetch()]
      dispatch(api.util.invalidateTags(['inbox']))
      return Promise.all(requests)
    },
  }
}
