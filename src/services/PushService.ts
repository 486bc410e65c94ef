import type { PermissionStatus, Unsubscribe } from './types'

export type PushData = {
  type: string
  /** The same for every delivery of one notification. */
  notificationId: string
  bookingId?: string
  sessionId?: string
  threadId?: string
  [key: string]: string | undefined
}

export type PushMessage = {
  title: string
  body: string
  data: PushData
}

export type PushService = {
  getPermissionStatus(): Promise<PermissionStatus>
  /** Shows the system prompt if the status is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>
  /** Resolves to null when the build has no push configuration. Rejects while offline. */
  getToken(): Promise<string | null>
  onTokenRefresh(listener: (token: string) => void): Unsubscribe
  /**
   * Starts displaying the messages sent to `token`. Call it with the result of `getToken` on each
   * launch and with each refreshed token. It does not send `token` to the server.
   */
  register(token: string): Promise<void>
  /** Reports each message received in the foreground, once. The service displays it. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe
  /** Reports each tap, once. A tap that launched the app goes to the first listener. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe
}
