import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, spacing } from '../global/theme'
import Text from './Text'

type Props = { title: string }

export default function SectionHeading({ title }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <Text color="textSecondary" role="heading" variant="label">
        {title}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    backgroundColor: colors.background,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
})
