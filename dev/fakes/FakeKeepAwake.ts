import type { KeepAwakeService } from '../../src/services'

export class FakeKeepAwake implements KeepAwakeService {
  isActive = false

  activate = () => {
    this.isActive = true
  }

  deactivate = () => {
    this.isActive = false
  }
}
