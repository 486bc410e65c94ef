import type { PushMessage, Unsubscribe } from '../../services'

/** Delivers pushes to the phone. In the background, the system displays them. */
export type PushTransport = {
  getToken(): Promise<string>
  onTokenRefresh(listener: (token: string) => void): Unsubscribe
  /** Reports the messages for `token` that arrive in the foreground. Nothing displays them. */
  onMessage(token: string, listener: (message: PushMessage) => void): Unsubscribe
  /** Reports taps on notifications that the system displayed, while the app is running. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe
  /** Resolves to the system-displayed notification whose tap launched the app. */
  getLaunchMessage(): Promise<PushMessage | null>
}
