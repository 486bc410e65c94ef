import type { Unsubscribe } from './types'

/** Whether the phone has a network. The server can be unreachable even when it has. */
export type ConnectivityService = {
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}
