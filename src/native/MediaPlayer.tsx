import { useMemo } from 'react'
import Video, { ViewType } from 'react-native-video'

import type { MediaPlayerProps } from '../services'

export default function MediaPlayer(props: MediaPlayerProps) {
  const { uri, kind, paused, style, onLoad, onProgress, onEnd, onError } = props
  const source = useMemo(() => ({ uri }), [uri])

  return (
    <Video
      source={source}
      paused={paused}
      style={kind === 'video' ? style : undefined}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      viewType={ViewType.TEXTURE}
      onLoad={({ duration }) => onLoad?.({ durationSec: duration })}
      onProgress={({ currentTime }) => onProgress?.({ positionSec: currentTime })}
      onEnd={onEnd}
      onError={({ error }) => onError?.(new Error(error.errorString ?? error.localizedDescription))}
    />
  )
}
