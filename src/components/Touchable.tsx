import type { ReactElement } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** The base of every control: a button role by default, and pressed feedback. */
export default function Touchable({ style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
})
