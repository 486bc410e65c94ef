import type { PermissionStatus } from '../../src/services'
import { createEmitter } from '../../src/services/createEmitter'

export class FakePermission {
  status: PermissionStatus = 'undetermined'
  /** What the user selects when the system prompt is shown. */
  promptResult: PermissionStatus = 'granted'
  promptCount = 0
  private readonly prompts = createEmitter<PermissionStatus>()

  onPrompt = this.prompts.subscribe

  getStatus = () => Promise.resolve(this.status)

  request = () => {
    if (this.status === 'undetermined') {
      this.promptCount += 1
      this.status = this.promptResult
      this.prompts.emit(this.status)
    }
    return this.getStatus()
  }
}
