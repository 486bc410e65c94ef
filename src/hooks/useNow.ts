import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { MINUTE_MS } from '../global/dates'

/** Returns the time in milliseconds, updated at the start of each minute and on foreground. */
export default function useNow(): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now())
    const timer = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS))
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateNow)
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [now])
  return now
}
