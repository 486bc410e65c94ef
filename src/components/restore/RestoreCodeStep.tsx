import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getErrorCode } from '../../api/errors'
import {
  type RestoreResponse,
  useRequestRestoreCodeMutation,
  useRestoreRecordsMutation,
} from '../../api/generated'
import { spacing, typography } from '../../global/theme'
import { showToast } from '../../global/toast'
import Button from '../Button'
import TextField from '../form/TextField'
import RestoreStep from './RestoreStep'

const CODE_LENGTH = 6
const CODE_REFUSALS = ['code_expired', 'too_many_attempts', 'wrong_code'] as const

type Props = {
  email: string
  onChangeEmail: () => void
  onRestored: (result: RestoreResponse) => void
}

export default function RestoreCodeStep(props: Props): ReactElement {
  const { email, onChangeEmail, onRestored } = props
  const { t } = useTranslation('cards')
  const [code, setCode] = useState('')
  const [codeError, setCodeError] = useState<string>()
  const [requestError, setRequestError] = useState<unknown>()
  const [requestCode, { isLoading: isRequesting }] = useRequestRestoreCodeMutation()
  const [restoreRecords, { isLoading: isRestoring }] = useRestoreRecordsMutation()

  /** A pasted code can hold spaces or surrounding words. */
  function handleChangeText(text: string): void {
    setCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
    setCodeError(undefined)
  }

  async function submitCode(): Promise<void> {
    setRequestError(undefined)
    if (code.length < CODE_LENGTH) {
      setCodeError(t('restore.code.invalid'))
      return
    }
    const { data: result, error } = await restoreRecords({ restoreRequest: { code, email } })
    const refusal = CODE_REFUSALS.find((refusalCode) => refusalCode === getErrorCode(error))
    if (result) {
      onRestored(result)
    } else if (refusal) {
      setCodeError(t(`restore.errors.${refusal}`))
    } else {
      setRequestError(error)
    }
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ restoreCodeRequest: { email } })
    setRequestError(error)
    if (!error) {
      handleChangeText('')
      showToast('success', t('restore.code.resent'))
    }
  }

  return (
    <RestoreStep
      busy={isRestoring}
      error={requestError}
      message={t('restore.code.message', { email })}
      onSubmit={() => void submitCode()}
      submitLabel={t('restore.code.submit')}
      title={t('restore.code.title')}>
      <TextField
        autoComplete="one-time-code"
        autoFocus
        error={codeError}
        inputMode="numeric"
        label={t('restore.code.label')}
        onChangeText={handleChangeText}
        onSubmitEditing={() => void submitCode()}
        readOnly={isRestoring}
        style={styles.code}
        value={code}
      />
      <View style={styles.actions}>
        <Button
          busy={isRequesting}
          label={t('restore.code.resend')}
          onPress={() => void resendCode()}
          small
          variant="outline"
        />
        <Button
          label={t('restore.code.changeEmail')}
          onPress={onChangeEmail}
          small
          variant="text"
        />
      </View>
    </RestoreStep>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.md },
  code: {
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    letterSpacing: spacing.sm,
  },
})
