import type { LinkingService } from '../../src/services'
import { CallLog } from './CallLog'

export type LinkingCall =
  | { app: 'dialer'; phoneNumber: string }
  | { app: 'directions'; destination: string }
  | { app: 'settings' }

export class FakeLinking extends CallLog<LinkingCall> implements LinkingService {
  openDialer = async (phoneNumber: string) => this.record({ app: 'dialer', phoneNumber })

  openDirections = async (destination: string) => this.record({ app: 'directions', destination })

  openSettings = async () => this.record({ app: 'settings' })
}
