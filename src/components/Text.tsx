import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import {
  type ColorName,
  colors,
  HEADING_FONT_SCALE,
  type TextVariant,
  typography,
} from '../global/theme'

const HEADING_VARIANTS: TextVariant[] = [
  'button',
  'buttonSmall',
  'display',
  'heading',
  'label',
  'tag',
  'title',
]

type Props = TextProps & {
  align?: 'center' | 'right'
  color?: ColorName
  variant?: TextVariant
}

export default function Text(props: Props): ReactElement {
  const { align, color = 'primary', style, variant = 'body', ...textProps } = props
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_VARIANTS.includes(variant) ? HEADING_FONT_SCALE : undefined}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  )
}
