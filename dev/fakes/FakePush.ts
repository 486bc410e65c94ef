import type { PushMessage, PushService } from '../../src/services'
import { createBufferedEmitter, createEmitter } from '../../src/services/createEmitter'
import { FakePermission } from './FakePermission'

export class FakePush implements PushService {
  readonly permission = new FakePermission()
  /** Set to null for a build without push configuration. */
  token: string | null = 'fake-push-token'
  registeredToken: string | null = null
  /** The displayed messages that have not been opened, oldest first. */
  tray: PushMessage[] = []
  private readonly messages = createEmitter<PushMessage>()
  private readonly opens = createBufferedEmitter<PushMessage>()
  private readonly tokenRefreshes = createEmitter<string>()
  private readonly registrations = createEmitter<string>()
  private readonly trayChanges = createEmitter()

  getPermissionStatus = this.permission.getStatus
  requestPermission = this.permission.request
  onMessage = this.messages.subscribe
  onOpen = this.opens.subscribe
  onTokenRefresh = this.tokenRefreshes.subscribe
  onRegister = this.registrations.subscribe
  onTrayChange = this.trayChanges.subscribe

  getToken = () => Promise.resolve(this.token)

  register = (token: string) => {
    this.registeredToken = token
    this.registrations.emit(token)
    return Promise.resolve()
  }

  refreshToken(token: string) {
    this.token = token
    this.tokenRefreshes.emit(token)
  }

  /** Delivers `message` in the foreground. It is displayed only if the permission is granted. */
  receive(message: PushMessage) {
    if (this.permission.status === 'granted') {
      this.removeFromTray(message)
      this.tray = [...this.tray, message]
      this.trayChanges.emit()
    }
    this.messages.emit(message)
  }

  /** Taps `message`. Call it before rendering the app to simulate a cold start. */
  open(message: PushMessage) {
    this.removeFromTray(message)
    this.trayChanges.emit()
    this.opens.emit(message)
  }

  private removeFromTray({ data }: PushMessage) {
    this.tray = this.tray.filter((message) => message.data.notificationId !== data.notificationId)
  }
}
