import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { colors } from '../global/theme'

const RING_RADII = [42, 60, 78, 95]

type Props = {
  /** The outer diameter. */
  size: number
  /** Offsets from the edges of the parent, which clips the rings with `overflow: 'hidden'`. */
  style: StyleProp<ViewStyle>
}

/** Concentric rings that decorate a primary background. */
export default function ArcMotif({ size, style }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.motif, style]}>
      <Svg height={size} viewBox="0 0 200 200" width={size}>
        {RING_RADII.map((ringRadius, index) => (
          <Circle
            cx={100}
            cy={100}
            fill="none"
            key={ringRadius}
            r={ringRadius}
            stroke={index === 0 ? colors.accent : colors.onPrimaryFill}
            strokeWidth={9}
          />
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  motif: { pointerEvents: 'none', position: 'absolute' },
})
