import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, sizes } from '../global/theme'
import Text from './Text'

type Props = { muted?: boolean; name: string }

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2)
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('')
}

export default function Avatar({ muted, name }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.circle}>
      <Text allowFontScaling={false} color={muted ? 'textSecondary' : 'primary'} variant="title">
        {getInitials(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.round,
    height: sizes.avatar,
    justifyContent: 'center',
    width: sizes.avatar,
  },
})
