import type { PushTransport } from '../../src/native/push/PushTransport'
import type { PushMessage } from '../../src/services'
import { createEmitter } from '../../src/services/createEmitter'
import { createUniqueId } from '../fakes/createUniqueId'
import { pollDevPushes } from '../pollDevPushes'

/** Replaces Firebase with the dev server's pushes. It receives only while the app runs. */
export class DevPushTransport implements PushTransport {
  // A token for each launch keeps the pushes of earlier launches from being displayed again.
  private readonly token = `debug-${createUniqueId()}`
  private readonly messages = createEmitter<PushMessage>()
  private lastId = 0

  constructor(private readonly apiUrl: string) {}

  receive = this.messages.emit

  getToken = () => Promise.resolve(this.token)

  onMessage(token: string, listener: (message: PushMessage) => void) {
    const unsubscribe = this.messages.subscribe(listener)
    const stopPolling = pollDevPushes({
      apiUrl: this.apiUrl,
      token,
      afterId: this.lastId,
      onPush: (message, id) => {
        this.lastId = id
        this.receive(message)
      },
    })
    return () => {
      stopPolling()
      unsubscribe()
    }
  }

  onTokenRefresh = () => () => undefined

  onOpen = () => () => undefined

  getLaunchMessage = () => Promise.resolve(null)
}
