import { useEffect, useRef, useState } from 'react'
import type { LocalClass } from '../../global/roster'
import useCheckIn, { type Verdict } from './useCheckIn'

/** A code that was out of view for this long is a new scan. Shorter gaps are missed frames. */
export const RESCAN_GAP_MS = 1500
/** How long a verdict outlasts its code, so that it is not taken for the next client's. */
export const VERDICT_DURATION_MS = 5000

type Scan = { code: string; verdict?: Verdict }

/** Turns the camera's frames into one check-in per showing of a code. */
export default function useTicketScanner(rosterClass: LocalClass): {
  handleCode: (code: string) => void
  /** The latest scan. It has no verdict while it waits for the server. */
  scan: Scan | undefined
} {
  const checkIn = useCheckIn(rosterClass)
  const [scan, setScan] = useState<Scan>()
  const lastSeenTimes = useRef(new Map<string, number>())
  const expiryTimer = useRef<ReturnType<typeof setTimeout>>(undefined)

  useEffect(() => () => clearTimeout(expiryTimer.current), [])

  function handleCode(code: string): void {
    const now = Date.now()
    const lastSeenTime = lastSeenTimes.current.get(code) ?? -Infinity
    lastSeenTimes.current.set(code, now)
    clearTimeout(expiryTimer.current)
    expiryTimer.current = setTimeout(() => setScan(undefined), VERDICT_DURATION_MS)
    if (now - lastSeenTime >= RESCAN_GAP_MS) {
      setScan({ code })
      void checkIn(code).then((verdict) => setScan({ code, verdict }))
    }
  }

  return { handleCode, scan }
}
