import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '../../global/theme'
import FormField from '../form/FormField'
import IconButton from '../IconButton'

type Props = { onSubmit: () => void }

export default function PasswordField({ onSubmit }: Props): ReactElement {
  const { t } = useTranslation('trainer')
  const [isShown, setIsShown] = useState(false)
  return (
    <FormField
      accessory={
        <IconButton
          color="onPrimary"
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsShown(!isShown)}
          style={styles.toggle}
        />
      }
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      inverse
      label={t('signIn.password')}
      name="password"
      onSubmitEditing={onSubmit}
      returnKeyType="go"
      secureTextEntry={!isShown}
    />
  )
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.sm },
})
