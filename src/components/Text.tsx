import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { type ColorName, colors, type TextVariant, typography } from '../global/theme'

type Props = TextProps & {
  align?: 'center' | 'right'
  color?: ColorName
  variant?: TextVariant
}

export default function Text(props: Props): ReactElement {
  const { align, color = 'primary', style, variant = 'body', ...textProps } = props
  return (
    <NativeText
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  )
}
