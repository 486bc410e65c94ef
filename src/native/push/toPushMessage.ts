import type { PushMessage } from '../../services'

type Notification = {
  title?: string
  body?: string
  data?: Record<string, unknown>
}

/** Returns null for a notification that the Lentur server did not send. */
export function toPushMessage({ title = '', body = '', data }: Notification): PushMessage | null {
  const isFromServer = typeof data?.type === 'string' && typeof data.notificationId === 'string'
  return isFromServer ? { title, body, data: data as PushMessage['data'] } : null
}
