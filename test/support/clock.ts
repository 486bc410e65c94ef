import { act } from '@testing-library/react-native'

/** Monday 11 January 2027, 08:05 in Canggu and 07:05 in Kemang. Every test starts at this time. */
export const NOW = '2027-01-11T08:05:00+08:00'

/** Advances the clock, running the timers that fall due and the promises that they start. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

const STORAGE_WRITE_MS = 10

/**
 * Drops the timers of a closed app, and keeps the time. redux-persist's writers are shared by all
 * stores, and one whose interval is dropped never writes again, so they finish first.
 */
export function discardTimers() {
  jest.advanceTimersByTime(STORAGE_WRITE_MS)
  const now = Date.now()
  jest.clearAllTimers()
  jest.setSystemTime(now)
}
