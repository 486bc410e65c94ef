import type { ConnectivityService } from '../../src/services'
import { createEmitter } from '../../src/services/createEmitter'

export class FakeConnectivity implements ConnectivityService {
  private isOnline = true
  private readonly changes = createEmitter<boolean>()

  subscribe = (listener: (isOnline: boolean) => void) => {
    listener(this.isOnline)
    return this.changes.subscribe(listener)
  }

  setOnline(isOnline: boolean) {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline
      this.changes.emit(isOnline)
    }
  }
}
