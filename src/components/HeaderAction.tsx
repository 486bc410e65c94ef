import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { COMPACT_FONT_SCALE, sizes, spacing } from '../global/theme'
import IconButton from './IconButton'
import Text from './Text'
import Touchable from './Touchable'

type Props = {
  /** Shown in place of `label`, which stays the accessible name. */
  icon?: LucideIcon
  label: string
  onPress: () => void
}

export default function HeaderAction({ icon, label, onPress }: Props): ReactElement {
  const { fontScale } = useWindowDimensions()
  if (icon) {
    return <IconButton color="onPrimary" icon={icon} label={label} onPress={onPress} />
  }
  return (
    <Touchable onPress={onPress} style={[styles.link, fontScale > 1 && styles.wrappedLink]}>
      <Text
        align="right"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="captionMedium">
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  // An enlarged label takes two lines, so that the title keeps its width.
  wrappedLink: { maxWidth: 88 },
})
