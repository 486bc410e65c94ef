import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { colors, radius, sizes } from '../../global/theme'
import type { PlaybackStatus } from '../../hooks/inbox/usePlayback'
import Icon from '../Icon'

const ICONS = { failed: RotateCw, paused: Play, playing: Pause }

type Props = { inverse?: boolean; status: PlaybackStatus | undefined }

/** The circle of a play control. It shows what a press does. */
export default function PlaybackIcon({ inverse, status = 'paused' }: Props): ReactElement {
  const color = inverse ? 'primary' : 'onPrimary'
  return (
    <View style={[styles.circle, inverse && styles.inverse]}>
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon color={color} icon={ICONS[status]} size={20} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radius.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  inverse: { backgroundColor: colors.surface },
})
