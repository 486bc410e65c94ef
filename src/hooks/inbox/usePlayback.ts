import { createContext, type Dispatch, use } from 'react'
import type { MessageResponse } from '../../api/generated'

export type PlaybackStatus = 'failed' | 'loading' | 'paused' | 'playing'

/** The one message of a chat that has a player. */
type Playback = {
  /** The message as it was when playback started, so that a renewed URL does not restart it. */
  message: MessageResponse
  positionSec: number
  status: PlaybackStatus
} | null

type PlaybackEvent =
  | { message: MessageResponse; type: 'toggled' }
  | { messageId: string; type: 'ended' | 'failed' | 'loaded' }
  | { messageId: string; positionSec: number; type: 'progressed' }
  | { type: 'interrupted' | 'left' }

export const PlaybackContext = createContext<[Playback, Dispatch<PlaybackEvent>]>([null, () => {}])

function isRunning(status: PlaybackStatus): boolean {
  return status === 'loading' || status === 'playing'
}

export function reducePlayback(playback: Playback, event: PlaybackEvent): Playback {
  if (event.type === 'toggled') {
    if (playback?.message.id !== event.message.id || playback.status === 'failed') {
      return { message: event.message, positionSec: 0, status: 'loading' }
    }
    return { ...playback, status: isRunning(playback.status) ? 'paused' : 'playing' }
  }
  if (!playback || ('messageId' in event && event.messageId !== playback.message.id)) {
    return playback
  }
  switch (event.type) {
    case 'loaded':
      return playback.status === 'loading' ? { ...playback, status: 'playing' } : playback
    case 'progressed':
      return { ...playback, positionSec: event.positionSec }
    case 'interrupted':
      return isRunning(playback.status) ? { ...playback, status: 'paused' } : playback
    case 'failed':
      return { ...playback, positionSec: 0, status: 'failed' }
    case 'ended':
      return playback.status === 'failed' ? playback : null
    case 'left':
      return null
  }
}

const ACTIONS = { failed: 'retry', loading: 'pause', paused: 'play', playing: 'pause' } as const

type MessagePlayback = {
  /** What `toggle` does next. */
  action: 'pause' | 'play' | 'retry'
  positionSec: number
  /** Undefined while the message has no player. */
  status: PlaybackStatus | undefined
  /** Plays, pauses or retries the message. Any other message stops. */
  toggle: () => void
}

export default function usePlayback(message: MessageResponse): MessagePlayback {
  const [playback, sendEvent] = use(PlaybackContext)
  const current = playback?.message.id === message.id ? playback : undefined
  return {
    action: ACTIONS[current?.status ?? 'paused'],
    positionSec: current?.positionSec ?? 0,
    status: current?.status,
    toggle: () => sendEvent({ message, type: 'toggled' }),
  }
}
