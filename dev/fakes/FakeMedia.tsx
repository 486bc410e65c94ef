import { useEffect } from 'react'
import { View } from 'react-native'

import type { MediaPlayerProps, MediaService } from '../../src/services'

export class FakeMedia implements MediaService {
  /** The props of each mounted player, by URI. Call their callbacks to simulate playback. */
  readonly players = new Map<string, MediaPlayerProps>()

  Player = createPlayer(this.players)

  getPlayingUris() {
    return [...this.players.values()].filter(({ paused }) => !paused).map(({ uri }) => uri)
  }
}

function createPlayer(players: FakeMedia['players']) {
  return function FakePlayer(props: MediaPlayerProps) {
    useEffect(() => {
      players.set(props.uri, props)
      return () => {
        players.delete(props.uri)
      }
    })

    return <View style={props.style} testID="media-player" />
  }
}
