import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import { getErrorMessage } from '../../api/errors'
import { useRequestPasswordResetMutation } from '../../api/generated'
import { emailSchema } from '../../global/validation'
import Banner from '../Banner'
import Button from '../Button'
import EmailField from '../form/EmailField'
import FormActions from '../form/FormActions'
import Sheet from '../Sheet'
import Text from '../Text'

const resetSchema = z.object({ email: emailSchema })

type Props = { initialEmail: string; onClose: () => void }

export default function PasswordResetSheet({ initialEmail, onClose }: Props): ReactElement {
  const { t } = useTranslation('trainer')
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(resetSchema),
  })
  const [requestReset, request] = useRequestPasswordResetMutation()
  const submit = (): void =>
    void form.handleSubmit((passwordResetRequest) => requestReset({ passwordResetRequest }))()

  if (request.isSuccess) {
    return (
      <Sheet
        footer={<Button label={t('reset.done')} onPress={onClose} />}
        onClose={onClose}
        title={t('reset.sentTitle')}
        visible>
        <Text role="alert">
          {t('reset.sentMessage', { email: form.getValues('email').trim() })}
        </Text>
      </Sheet>
    )
  }

  const footer = (
    <>
      {request.isError && <Banner inset message={getErrorMessage(request.error)} tone="danger" />}
      <FormActions
        busy={request.isLoading}
        label={t('reset.submit')}
        onCancel={onClose}
        onPress={submit}
      />
    </>
  )
  return (
    <Sheet footer={footer} onClose={onClose} title={t('reset.title')} visible>
      <Text>{t('reset.message')}</Text>
      <FormProvider {...form}>
        <EmailField autoComplete="username" onSubmitEditing={submit} returnKeyType="send" />
      </FormProvider>
    </Sheet>
  )
}
