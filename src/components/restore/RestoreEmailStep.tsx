import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getErrorCode } from '../../api/errors'
import { useRequestRestoreCodeMutation } from '../../api/generated'
import { contactSchema } from '../../global/validation'
import EmailField from '../form/EmailField'
import RestoreStep from './RestoreStep'

const schema = contactSchema.pick({ email: true })

type Props = { defaultEmail: string; onCodeSent: (email: string) => void }

export default function RestoreEmailStep({ defaultEmail, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation(['cards', 'common'])
  const [requestCode, { error, isLoading }] = useRequestRestoreCodeMutation()
  const form = useForm({ defaultValues: { email: defaultEmail }, resolver: zodResolver(schema) })

  const submit = form.handleSubmit(async ({ email }) => {
    const response = await requestCode({ restoreCodeRequest: { email } })
    if (!response.error) {
      onCodeSent(email)
    } else if (getErrorCode(response.error) === 'invalid_request') {
      form.setError('email', { message: t('common:validation.emailInvalid') })
    }
  })

  return (
    <RestoreStep
      busy={isLoading}
      error={getErrorCode(error) === 'invalid_request' ? undefined : error}
      message={t('restore.email.message')}
      onSubmit={() => void submit()}
      submitLabel={t('restore.email.submit')}
      title={t('restore.email.title')}>
      <FormProvider {...form}>
        <EmailField
          enterKeyHint="send"
          onSubmitEditing={() => void submit()}
          placeholder={t('common:contact.emailPlaceholder')}
          readOnly={isLoading}
        />
      </FormProvider>
    </RestoreStep>
  )
}
