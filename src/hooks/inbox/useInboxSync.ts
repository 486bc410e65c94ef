import { useEffect } from 'react'
import { useListThreadsQuery } from '../../api/generated'
import { useAppDispatch } from '../../redux/hooks'
import { prefetchChangedThreads } from '../../redux/inbox/prefetch'
import { resendUnsentMessages } from '../../redux/inbox/sending'
import useIsOnline from '../useIsOnline'

/** Keeps the stored threads current, and sends what was written without a connection. */
export default function useInboxSync(): void {
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const { data: threads } = useListThreadsQuery()

  useEffect(() => {
    if (threads) {
      dispatch(prefetchChangedThreads())
    }
  }, [dispatch, threads])

  useEffect(() => {
    if (isOnline) {
      dispatch(resendUnsentMessages())
    }
  }, [dispatch, isOnline])
}
