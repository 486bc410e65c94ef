import type { Unsubscribe } from './types'

type Emitter<Event> = {
  subscribe: (listener: (event: Event) => void) => Unsubscribe
  emit: (event: Event) => void
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
    emit(event) {
      listeners.forEach((listener) => listener(event))
    },
  }
}

/** Creates an emitter that keeps an event emitted without listeners for the next listener. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>()
  let listenerCount = 0
  let bufferedEvent: Event | undefined
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener)
      listenerCount += 1
      if (bufferedEvent !== undefined) {
        const event = bufferedEvent
        bufferedEvent = undefined
        listener(event)
      }
      return () => {
        unsubscribe()
        listenerCount -= 1
      }
    },
    emit(event) {
      if (listenerCount === 0) {
        bufferedEvent = event
      }
      emitter.emit(event)
    },
  }
}
