import type { ComponentProps, ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { type Mask, useMaskedInputProps } from 'react-native-mask-input'
import TextField from './TextField'

type Props = ComponentProps<typeof TextField> & {
  mask?: Mask
  /** The path of a string value in the surrounding `FormProvider`. */
  name: string
}

/** A `TextField` bound to a react-hook-form value and its validation message. */
export default function FormField({ mask, name, ...textFieldProps }: Props): ReactElement {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState,
  } = useController<Record<string, string>>({ name })
  const masked = useMaskedInputProps({ mask, onChangeText: (text) => onChange(text), value })
  return (
    <TextField
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={masked.onChangeText}
      ref={ref}
      value={masked.value}
      {...textFieldProps}
    />
  )
}
