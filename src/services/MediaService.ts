import type { ComponentType, Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export type MediaPlayerHandle = {
  seek(positionSec: number): void
}

export type MediaPlayerProps = {
  ref?: Ref<MediaPlayerHandle>
  uri: string
  /** A video is scaled to fit inside `style`. A voice player draws nothing. */
  kind: 'video' | 'voice'
  paused: boolean
  onLoad?: (event: { durationSec: number }) => void
  /** Called about four times a second during playback. */
  onProgress?: (event: { positionSec: number }) => void
  /** The position stays at the end: call `seek(0)` before playing again. */
  onEnd?: () => void
  /** The player does not recover: mount a new one to retry. */
  onError?: (error: Error) => void
  style?: StyleProp<ViewStyle>
}

export type MediaService = {
  /** A player without controls. */
  Player: ComponentType<MediaPlayerProps>
}
