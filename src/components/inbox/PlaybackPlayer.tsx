import { type ReactElement, use } from 'react'
import { StyleSheet } from 'react-native'
import { api } from '../../api/generated'
import { PlaybackContext } from '../../hooks/inbox/usePlayback'
import { useAppDispatch } from '../../redux/hooks'
import { useServices } from '../../services'

/** The phone's player for the current message. A video fills the parent. */
export default function PlaybackPlayer(): ReactElement | null {
  const dispatch = useAppDispatch()
  const { Player } = useServices().media
  const [playback, sendEvent] = use(PlaybackContext)
  if (!playback?.message.mediaUrl || playback.status === 'failed') {
    return null
  }
  const { id: messageId, kind, mediaUrl } = playback.message

  function handleError(): void {
    sendEvent({ messageId, type: 'failed' })
    // The URL may have expired. The refetch gives the retry a new one.
    dispatch(api.util.invalidateTags(['inbox']))
  }

  return (
    <Player
      kind={kind === 'video' ? 'video' : 'voice'}
      onEnd={() => sendEvent({ messageId, type: 'ended' })}
      onError={handleError}
      onLoad={() => sendEvent({ messageId, type: 'loaded' })}
      onProgress={({ positionSec }) => sendEvent({ messageId, positionSec, type: 'progressed' })}
      paused={playback.status === 'paused'}
      style={kind === 'video' ? StyleSheet.absoluteFill : undefined}
      uri={mediaUrl}
    />
  )
}
