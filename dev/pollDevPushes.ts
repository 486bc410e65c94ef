import type { PushMessage, Unsubscribe } from '../src/services'

const POLL_INTERVAL_MS = 1000

type Options = {
  apiUrl: string
  token: string
  /** The id of the last push that an earlier launch received, or 0. */
  afterId: number
  onPush: (message: PushMessage, id: number) => void
}

/** Receives the pushes that the dev server's fake sender recorded for `token`. */
export function pollDevPushes({ apiUrl, token, afterId, onPush }: Options): Unsubscribe {
  let lastId = afterId
  let isStopped = false

  async function pollPushes() {
    // A failed request is repeated by the next poll.
    const pushes = await fetchPushes(apiUrl, token, lastId).catch(() => [])
    if (isStopped) {
      return
    }
    for (const { id, ...message } of pushes) {
      lastId = id
      onPush(message, id)
    }
    setTimeout(() => void pollPushes(), POLL_INTERVAL_MS)
  }

  void pollPushes()
  return () => {
    isStopped = true
  }
}

async function fetchPushes(apiUrl: string, token: string, afterId: number) {
  const response = await fetch(
    `${apiUrl}/dev/pushes?token=${encodeURIComponent(token)}&after=${afterId}`,
  )
  return response.ok ? ((await response.json()) as (PushMessage & { id: number })[]) : []
}
