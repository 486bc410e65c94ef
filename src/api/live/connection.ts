import ReconnectingWebSocket from 'partysocket/ws'
import type { Unsubscribe } from '../../services'
import { installMessageEvent } from './messageEventPolyfill'
import { type Change, type Credentials, parseMessage } from './messages'

export const POLL_INTERVAL_MS = 10_000
/** The server sends a heartbeat every 25 seconds. */
export const IDLE_TIMEOUT_MS = 60_000
const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 30_000
const CREDENTIALS_REFUSED_CODE = 1008

type Options = {
  apiUrl: string
  /** Called before each attempt. `wasRefused`: the server refused the previous credentials. */
  getCredentials: (wasRefused: boolean) => Promise<Credentials>
  onChanges: (changes: Change[]) => void
  /** Changes may have been missed: called on each connection, and periodically without one. */
  onStale: () => void
}

/** Keeps a connection to the server's change events, until the returned function is called. */
export function openLiveConnection(options: Options): Unsubscribe {
  const { apiUrl, getCredentials, onChanges, onStale } = options
  let credentials: Credentials | undefined
  let wasRefused = false
  let isReady = false
  let idleTimer: ReturnType<typeof setTimeout> | undefined

  async function prepareAttempt(): Promise<string> {
    credentials = await getCredentials(wasRefused)
    return `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`
  }

  installMessageEvent()
  const socket = new ReconnectingWebSocket(prepareAttempt, undefined, {
    maxReconnectionDelay: MAX_RECONNECT_DELAY_MS,
    // The jitter spreads the phones' reconnections after a server restart.
    minReconnectionDelay: MIN_RECONNECT_DELAY_MS * (1 + Math.random()),
    reconnectionDelayGrowFactor: 2,
  })

  const pollTimer = setInterval(() => {
    if (!isReady) {
      onStale()
    }
  }, POLL_INTERVAL_MS)

  socket.onopen = () => socket.send(JSON.stringify(credentials))

  socket.onmessage = ({ data }: { data: unknown }) => {
    // A phone that changes networks can keep a socket that is open but receives nothing.
    clearTimeout(idleTimer)
    idleTimer = setTimeout(() => socket.reconnect(), IDLE_TIMEOUT_MS)
    const message = parseMessage(data)
    if (message?.type === 'ready') {
      isReady = true
      onStale()
    } else if (message?.changes.length) {
      onChanges(message.changes)
    }
  }

  socket.onclose = ({ code }) => {
    clearTimeout(idleTimer)
    isReady = false
    wasRefused = code === CREDENTIALS_REFUSED_CODE
  }

  return () => {
    clearInterval(pollTimer)
    clearTimeout(idleTimer)
    socket.close()
  }
}
