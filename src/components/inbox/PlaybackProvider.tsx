import { useFocusEffect } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useCallback, useEffect, useReducer } from 'react'
import { PlaybackContext, reducePlayback } from '../../hooks/inbox/usePlayback'
import useIsForeground from '../../hooks/useIsForeground'
import PlaybackPlayer from './PlaybackPlayer'

type Props = { children: ReactNode }

/** Plays one message at a time. It pauses in the background, and stops on leaving the screen. */
export default function PlaybackProvider({ children }: Props): ReactElement {
  const [playback, sendEvent] = useReducer(reducePlayback, null)
  const isForeground = useIsForeground()

  useFocusEffect(useCallback(() => () => sendEvent({ type: 'left' }), []))
  useEffect(() => {
    if (!isForeground) {
      sendEvent({ type: 'interrupted' })
    }
  }, [isForeground])

  return (
    <PlaybackContext value={[playback, sendEvent]}>
      {children}
      {/* Outside the list, so that a voice message goes on when its row scrolls out of view. */}
      {playback?.message.kind === 'voice' && <PlaybackPlayer key={playback.message.id} />}
    </PlaybackContext>
  )
}
