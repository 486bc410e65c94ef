import type { PushMessage, PushService, Unsubscribe } from '../../services'
import { createBufferedEmitter, createEmitter } from '../../services/createEmitter'
import {
  createChannel,
  displayMessage,
  getLaunchMessage,
  listenForTaps,
} from './localNotifications'
import { getPermissionStatus, requestPermission } from './permission'
import type { PushTransport } from './PushTransport'

/**
 * Call this from an entry point's module scope: it registers a background handler, which must
 * exist when the system starts the app without a screen.
 */
export function createPushService(transport: PushTransport | null): PushService {
  const messages = createEmitter<PushMessage>()
  const opens = createBufferedEmitter<PushMessage>()
  let stopReceiving: Unsubscribe | undefined

  // The sender's retries can deliver a message twice.
  const handleMessage = skipDuplicates((message) => {
    messages.emit(message)
    displayMessage(message).catch(console.warn)
  })
  // Both libraries can report one tap, as an event and as the launch message.
  const handleTap = skipDuplicates(opens.emit)

  listenForTaps(handleTap)
  transport?.onOpen(handleTap)

  return {
    getPermissionStatus,
    requestPermission,
    getToken: async () => (transport ? transport.getToken() : null),
    onTokenRefresh: (listener) => transport?.onTokenRefresh(listener) ?? (() => undefined),

    async register(token) {
      await createChannel()
      stopReceiving?.()
      stopReceiving = transport?.onMessage(token, handleMessage)
    },

    onMessage: messages.subscribe,

    onOpen(listener) {
      // Android has a launch message only once an activity exists, which can be long after a
      // background message started this process.
      getLaunchMessage().then(handleTap, console.warn)
      transport?.getLaunchMessage().then(handleTap, console.warn)
      return opens.subscribe(listener)
    },
  }
}

function skipDuplicates(listener: (message: PushMessage) => void) {
  const notificationIds = new Set<string>()
  return (message: PushMessage | null) => {
    if (message && !notificationIds.has(message.data.notificationId)) {
      notificationIds.add(message.data.notificationId)
      listener(message)
    }
  }
}
