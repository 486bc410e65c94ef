import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { type ColorName, colors, radius } from '../../global/theme'

type Props = {
  color: ColorName
  durationSec: number
  positionSec: number
  style: StyleProp<ViewStyle>
}

export default function PlaybackProgress(props: Props): ReactElement {
  const { color, durationSec, positionSec, style } = props
  const { t } = useTranslation('inbox')
  const percentage = Math.min(100, Math.round((100 * positionSec) / Math.max(1, durationSec)))
  return (
    <View
      accessible
      aria-label={t('media.progress')}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percentage}
      role="progressbar"
      style={[styles.track, style]}>
      <View style={[styles.fill, { backgroundColor: colors[color], width: `${percentage}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { height: '100%' },
  track: {
    backgroundColor: colors.border,
    borderRadius: radius.round,
    height: 4,
    overflow: 'hidden',
  },
})
