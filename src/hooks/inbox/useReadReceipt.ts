import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { type ThreadResponse, useMarkThreadReadMutation } from '../../api/generated'
import useIsForeground from '../useIsForeground'
import useIsOnline from '../useIsOnline'

/** Marks `thread` read up to `messageId`, while the client is looking at it. */
export default function useReadReceipt(
  thread: ThreadResponse | undefined,
  messageId: string | undefined,
): void {
  const [markThreadRead] = useMarkThreadReadMutation()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  const unreadThreadId = thread && thread.unreadCount > 0 ? thread.id : undefined

  useEffect(() => {
    if (isFocused && isForeground && isOnline && unreadThreadId && messageId) {
      void markThreadRead({ id: unreadThreadId, readReceiptRequest: { messageId } })
    }
  }, [isFocused, isForeground, isOnline, markThreadRead, messageId, unreadThreadId])
}
