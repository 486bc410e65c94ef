import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../global/theme'
import Button from '../Button'

type Props = ComponentProps<typeof Button> & { onCancel: () => void }

/** The footer of a form in a `Sheet`. One line leaves the fields room above the keyboard. */
export default function FormActions({ onCancel, ...submitProps }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <Button
        disabled={submitProps.busy}
        label={t('actions.cancel')}
        onPress={onCancel}
        style={styles.cancel}
        variant="outline"
      />
      <Button {...submitProps} style={styles.submit} />
    </View>
  )
}

const styles = StyleSheet.create({
  cancel: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  submit: { flex: 1, paddingHorizontal: spacing.sm },
})
