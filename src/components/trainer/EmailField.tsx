import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import FormField from '../form/FormField'

type Props = Omit<ComponentProps<typeof FormField>, 'label' | 'name'>

/** The account's email, as the `email` value of the surrounding form. */
export default function EmailField(props: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <FormField
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      inputMode="email"
      label={t('contact.email')}
      name="email"
      {...props}
    />
  )
}
