import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { type ColorName, colors, sizes } from '../global/theme'

type Props = { color?: ColorName; icon: LucideIcon; size?: number }

/** A decorative icon. The control around it carries the accessible name. */
export default function Icon(props: Props): ReactElement {
  const { color = 'primary', icon: Glyph, size = sizes.icon } = props
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  )
}
