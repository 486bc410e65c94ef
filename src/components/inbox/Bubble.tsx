import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import type { Sender } from '../../api/generated'
import { colors, radius, spacing } from '../../global/theme'
import Text from '../Text'

export const BUBBLE_WIDTH = '82%'

type Props = {
  /** The time, or the state of a message that is being sent. */
  caption: string
  children: ReactNode
  from: Sender
  style?: StyleProp<ViewStyle>
}

export default function Bubble({ caption, children, from, style }: Props): ReactElement {
  return (
    <View style={[styles.bubble, styles[from], style]}>
      {children}
      <Text
        align="right"
        color={from === 'client' ? 'onPrimarySecondary' : 'textSecondary'}
        variant="micro">
        {caption}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: radius.ticket,
    gap: 2,
    maxWidth: BUBBLE_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm + 2,
  },
  client: {
    alignSelf: 'flex-end',
    backgroundColor: colors.primary,
    borderBottomRightRadius: radius.control,
  },
  studio: {
    alignSelf: 'flex-start',
    backgroundColor: colors.surface,
    borderBottomLeftRadius: radius.control,
    borderColor: colors.border,
    borderWidth: 1,
  },
})
