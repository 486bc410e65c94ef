import { useEffect, useMemo, useRef } from 'react'
import { View } from 'react-native'

import type { MediaPlayerProps } from '../../../src/services'
import { filterUrl } from './network'

export default function HtmlMediaPlayer(props: MediaPlayerProps) {
  const { uri, kind, paused, style, onLoad, onProgress, onEnd, onError } = props
  const elementRef = useRef<HTMLVideoElement>(null)
  const source = useMemo(() => filterUrl(uri), [uri])

  useEffect(() => {
    if (paused) {
      elementRef.current?.pause()
    } else {
      // play() also rejects when pause() interrupts it. The error event reports real failures.
      elementRef.current?.play().catch(() => undefined)
    }
  }, [paused, source])

  return (
    <View style={style}>
      <video
        ref={elementRef}
        src={source}
        hidden={kind === 'voice'}
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%' }}
        onLoadedMetadata={(event) => onLoad?.({ durationSec: event.currentTarget.duration })}
        onTimeUpdate={(event) => onProgress?.({ positionSec: event.currentTarget.currentTime })}
        onEnded={() => onEnd?.()}
        onError={(event) => onError?.(new Error(event.currentTarget.error?.message))}
      />
    </View>
  )
}
