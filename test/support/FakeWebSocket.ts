/** Replaces the phone's WebSocket. It stays connecting until a test emits an event. */
export class FakeWebSocket extends EventTarget {
  /** Every socket of the current test, oldest first. */
  static instances = []

  readyState = 0
  sentMessages = []

  constructor(url) {
    super()
    this.url = url
    FakeWebSocket.instances.push(this)
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text))
  }

  close() {
    this.readyState = 3
  }

  emitOpen() {
    this.readyState = 1
    this.dispatchEvent(new Event('open'))
  }

  emitMessage(message) {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }))
  }

  emitClose(code) {
    this.close()
    this.dispatchEvent(Object.assign(new Event('close'), { code }))
  }
}

export function installFakeWebSocket() {
  FakeWebSocket.instances = []
  globalThis.WebSocket = FakeWebSocket
}
