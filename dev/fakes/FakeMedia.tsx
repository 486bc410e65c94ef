import { useEffect, useImperativeHandle } from 'react'
import { View } from 'react-native'

import type { MediaPlayerProps, MediaService } from '../../src/services'

export class FakeMedia implements MediaService {
  /** The props of each mounted player, by URI. Call their callbacks to simulate playback. */
  readonly players = new Map<string, MediaPlayerProps>()
  readonly seeks: { uri: string; positionSec: number }[] = []

  Player = createPlayer(this.players, this.seeks)

  getPlayingUris() {
    return [...this.players.values()].filter(({ paused }) => !paused).map(({ uri }) => uri)
  }
}

function createPlayer(players: FakeMedia['players'], seeks: FakeMedia['seeks']) {
  return function FakePlayer({ ref, ...props }: MediaPlayerProps) {
    useImperativeHandle(ref, () => ({
      seek: (positionSec) => seeks.push({ uri: props.uri, positionSec }),
    }))

    useEffect(() => {
      players.set(props.uri, props)
      return () => {
        players.delete(props.uri)
      }
    })

    return <View style={props.style} testID="media-player" />
  }
}
