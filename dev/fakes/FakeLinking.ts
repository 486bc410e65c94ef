import type { LinkingService } from '../../src/services'
import { CallLog } from './CallLog'

export type LinkingCall =
  | { app: 'dialer'; phoneNumber: string }
  | { app: 'directions'; destination: string }
  | { app: 'settings' }

export class FakeLinking extends CallLog<LinkingCall> implements LinkingService {
  openDialer = (phoneNumber: string) => this.open({ app: 'dialer', phoneNumber })

  openDirections = (destination: string) => this.open({ app: 'directions', destination })

  openSettings = () => this.open({ app: 'settings' })

  private open(call: LinkingCall) {
    this.record(call)
    return Promise.resolve()
  }
}
