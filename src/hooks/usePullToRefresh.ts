import { useState } from 'react'

/** Returns a list's refresh props. The spinner shows for a pull, not for a background refetch. */
export default function usePullToRefresh(refresh: () => Promise<unknown>): {
  onRefresh: () => void
  refreshing: boolean
} {
  const [refreshing, setRefreshing] = useState(false)
  return {
    onRefresh: () => {
      setRefreshing(true)
      void refresh().finally(() => setRefreshing(false))
    },
    refreshing,
  }
}
