import { useEffect } from 'react'
import useIsOnline from '../useIsOnline'

export const RETRY_INTERVAL_MS = 5000

/** Runs the memoized `attempt` whenever the phone is online, until it resolves to true. */
export default function useRetryWhileOnline(attempt: (() => Promise<boolean>) | undefined): void {
  const isOnline = useIsOnline()
  useEffect(() => {
    if (!attempt || !isOnline) {
      return undefined
    }
    let isActive = true
    let timer: ReturnType<typeof setTimeout> | undefined
    const runAttempt = async (): Promise<void> => {
      if (!(await attempt()) && isActive) {
        timer = setTimeout(() => void runAttempt(), RETRY_INTERVAL_MS)
      }
    }
    void runAttempt()
    return () => {
      isActive = false
      clearTimeout(timer)
    }
  }, [attempt, isOnline])
}
