import { createEmitter } from '../../src/services/createEmitter'

/** The arguments of each call to a fake, oldest first. */
export class CallLog<Call> {
  readonly calls: Call[] = []
  private readonly emitter = createEmitter<Call>()

  onCall = this.emitter.subscribe

  protected record(call: Call) {
    this.calls.push(call)
    this.emitter.emit(call)
  }
}
