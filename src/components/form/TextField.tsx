import { type ReactElement, type ReactNode, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'
import { type ColorName, colors, fonts, sizes, typography } from '../../global/theme'
import Text from '../Text'
import FieldError from './FieldError'

type Palette = Record<'error' | 'label' | 'text', ColorName>

const LIGHT: Palette = { error: 'danger', label: 'textSecondary', text: 'primary' }
const INVERSE: Palette = {
  error: 'onPrimaryDanger',
  label: 'onPrimarySecondary',
  text: 'onPrimary',
}

type Props = TextInputProps & {
  /** A control at the end of the input, such as an `IconButton`. */
  accessory?: ReactNode
  error?: string
  /** Uses the colors for a primary background. */
  inverse?: boolean
  label: string
  ref?: Ref<TextInput>
}

export default function TextField(props: Props): ReactElement {
  const { accessory, error, inverse, label, onBlur, onFocus, style, ...inputProps } = props
  const [isFocused, setIsFocused] = useState(false)
  const palette = inverse ? INVERSE : LIGHT
  const validUnderline = isFocused ? palette.text : 'controlBorder'
  return (
    <View>
      <Text aria-hidden color={palette.label} variant="label">
        {label}
      </Text>
      <View
        style={[
          styles.row,
          isFocused && styles.focusedRow,
          { borderBottomColor: colors[error ? palette.error : validUnderline] },
        ]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={inverse ? 'dark' : 'light'}
          placeholderTextColor={colors[palette.label]}
          {...inputProps}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          style={[styles.input, { color: colors[palette.text] }, style]}
        />
        {accessory}
      </View>
      {error ? <FieldError inverse={inverse} message={error} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  focusedRow: { borderBottomWidth: 2, paddingBottom: 0 },
  input: {
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  row: { alignItems: 'center', borderBottomWidth: 1, flexDirection: 'row', paddingBottom: 1 },
})
