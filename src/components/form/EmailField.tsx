import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import FormField from './FormField'

type Props = Omit<ComponentProps<typeof FormField>, 'label' | 'name'>

/** The `email` value of the surrounding form. */
export default function EmailField(props: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <FormField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      label={t('contact.email')}
      name="email"
      {...props}
    />
  )
}
