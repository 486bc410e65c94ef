import { zodResolver } from '@hookform/resolvers/zod'
import { type ReactElement, useEffect, useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { z } from 'zod/v3'
import { getErrorCode, getErrorMessage } from '../../api/errors'
import ArcMotif from '../../components/ArcMotif'
import Button from '../../components/Button'
import EmailField from '../../components/form/EmailField'
import FieldError from '../../components/form/FieldError'
import Header from '../../components/Header'
import Logo from '../../components/Logo'
import Screen from '../../components/Screen'
import Text from '../../components/Text'
import PasswordField from '../../components/trainer/PasswordField'
import PasswordResetSheet from '../../components/trainer/PasswordResetSheet'
import { COMPACT_FONT_SCALE, spacing } from '../../global/theme'
import { emailSchema } from '../../global/validation'
import useAppNavigation from '../../hooks/useAppNavigation'
import useIsShort from '../../hooks/useIsShort'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { forcedSignOutSeen, selectForcedSignOut } from '../../redux/trainer/account'
import { signIn } from '../../redux/trainer/signIn'

export default function TrainerSignIn(): ReactElement {
  const { t } = useTranslation('trainer')
  const dispatch = useAppDispatch()
  const navigation = useAppNavigation()
  const { bottom } = useSafeAreaInsets()
  const isShort = useIsShort()
  const forcedSignOut = useAppSelector(selectForcedSignOut)
  const [failure, setFailure] = useState<string | undefined>(
    forcedSignOut ? t(`signIn.errors.${forcedSignOut.reason}`) : undefined,
  )
  const [isResetShown, setIsResetShown] = useState(false)
  const form = useForm({
    defaultValues: { email: forcedSignOut?.email ?? '', password: '' },
    resolver: zodResolver(
      z.object({ email: emailSchema, password: z.string().min(1, t('signIn.passwordRequired')) }),
    ),
  })

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(forcedSignOutSeen())),
    [dispatch, navigation],
  )

  const signInWithForm = form.handleSubmit(async (credentials) => {
    try {
      await dispatch(signIn(credentials))
    } catch (error) {
      const code = getErrorCode(error)
      const hasOwnText = code === 'wrong_credentials' || code === 'account_disabled'
      setFailure(hasOwnText ? t(`signIn.errors.${code}`) : getErrorMessage(error))
    }
  })

  function submit(): void {
    if (!form.formState.isSubmitting) {
      setFailure(undefined)
      void signInWithForm()
    }
  }

  return (
    <Screen background="primary" header={<Header />} scroll>
      <View style={styles.form}>
        <Logo size={60} />
        <Text
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          role="heading"
          style={styles.title}
          variant="display">
          {t('signIn.title')}
        </Text>
        <FormProvider {...form}>
          <EmailField
            autoComplete="username"
            inverse
            onSubmitEditing={() => form.setFocus('password')}
            returnKeyType="next"
            submitBehavior="submit"
          />
          <View>
            <PasswordField onSubmit={submit} />
            {failure !== undefined && <FieldError inverse message={failure} />}
          </View>
        </FormProvider>
        <View style={styles.actions}>
          <Button
            busy={form.formState.isSubmitting}
            label={t('signIn.submit')}
            onPress={submit}
            variant="inverse"
          />
          <Button
            label={t('signIn.forgotPassword')}
            onPress={() => setIsResetShown(true)}
            small
            variant="inverseText"
          />
        </View>
      </View>
      {/* The arcs run under the home indicator, to the edge of the screen. */}
      <View style={[styles.decoration, { marginBottom: -bottom }]}>
        {!isShort && <ArcMotif size={420} style={styles.motif} />}
      </View>
      {isResetShown && (
        <PasswordResetSheet
          initialEmail={form.getValues('email')}
          onClose={() => setIsResetShown(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  decoration: { flexGrow: 1, overflow: 'hidden' },
  form: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  motif: { right: -150, top: spacing.sm },
  title: { fontSize: 32, lineHeight: 38, marginBottom: spacing.md, textTransform: 'uppercase' },
})
