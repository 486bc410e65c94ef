import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { buildPhoneMask } from '../../global/phone'
import { spacing } from '../../global/theme'
import type { Contact } from '../../global/validation'
import EmailField from './EmailField'
import FormField from './FormField'

type Props = { readOnly?: boolean }

/** Name, phone and email, for a `FormProvider` whose schema includes `contactSchema`. */
export default function ContactFields({ readOnly }: Props): ReactElement {
  const { t } = useTranslation()
  const { setFocus } = useFormContext<Contact>()
  return (
    <View style={styles.fields}>
      <FormField
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        label={t('contact.name')}
        name="name"
        onSubmitEditing={() => setFocus('phone')}
        placeholder={t('contact.namePlaceholder')}
        readOnly={readOnly}
        submitBehavior="submit"
      />
      <FormField
        autoComplete="tel"
        enterKeyHint="next"
        inputMode="tel"
        label={t('contact.phone')}
        mask={buildPhoneMask}
        name="phone"
        onSubmitEditing={() => setFocus('email')}
        placeholder={t('contact.phonePlaceholder')}
        readOnly={readOnly}
        submitBehavior="submit"
      />
      <EmailField
        enterKeyHint="done"
        placeholder={t('contact.emailPlaceholder')}
        readOnly={readOnly}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
})
