// React Native has this global at run time, but its types declare only the interface.
declare const Event: new (type: string) => object

class MessageEvent extends Event {
  readonly data: unknown

  constructor(type: string, init: { data: unknown }) {
    super(type)
    this.data = init.data
  }
}

/** partysocket copies each message into a MessageEvent, which React Native does not expose. */
export function installMessageEvent(): void {
  if (!('MessageEvent' in globalThis)) {
    Object.assign(globalThis, { MessageEvent })
  }
}
