import type { ComponentType } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export type MediaPlayerProps = {
  uri: string
  /** A video is scaled to fit inside `style`. A voice player draws nothing. */
  kind: 'video' | 'voice'
  paused: boolean
  onLoad?: (event: { durationSec: number }) => void
  /** Called about four times a second during playback. */
  onProgress?: (event: { positionSec: number }) => void
  onEnd?: () => void
  /** The player does not recover: mount a new one to retry. */
  onError?: (error: Error) => void
  style?: StyleProp<ViewStyle>
}

export type MediaService = {
  /** A player without controls. */
  Player: ComponentType<MediaPlayerProps>
}
