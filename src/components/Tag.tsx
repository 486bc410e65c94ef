import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, spacing, type Tone, tones } from '../global/theme'
import Text from './Text'

type Props = { label: string; tone?: Tone }

export default function Tag({ label, tone = 'neutral' }: Props): ReactElement {
  const { background, foreground } = tones[tone]
  return (
    <View style={styles.row}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        <Text color={foreground} variant="tag">
          {label}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  tag: {
    borderRadius: radius.control,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
})
