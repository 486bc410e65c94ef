import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { colors } from '../global/theme'

type Props = { size?: number }

export default function Logo({ size = 24 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg height={size} viewBox="0 0 32 32" width={size}>
        <Path
          d="M4 27a12 12 0 0 1 24 0"
          fill="none"
          stroke={colors.onPrimary}
          strokeLinecap="round"
          strokeWidth={4}
        />
        <Circle cx={16} cy={7} fill={colors.accentBright} r={3.5} />
      </Svg>
    </View>
  )
}
