import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getErrorMessage, toApiError } from '../../api/errors'
import { spacing } from '../../global/theme'
import useIsOnline from '../../hooks/useIsOnline'
import Banner from '../Banner'
import Button from '../Button'
import Header from '../Header'
import OfflineBanner from '../OfflineBanner'
import Screen from '../Screen'
import Text from '../Text'

type Props = {
  busy: boolean
  children: ReactNode
  /** The error of the last request, unless a field shows it. */
  error: unknown
  message: string
  onSubmit: () => void
  submitLabel: string
  title: string
}

/** The layout that the email and code forms share. */
export default function RestoreStep(props: Props): ReactElement {
  const { busy, children, error, message, onSubmit, submitLabel, title } = props
  const { t } = useTranslation('cards')
  const isOnline = useIsOnline()
  const { retryAfterSec } = toApiError(error).details
  const errorMessage = retryAfterSec
    ? t('restore.errors.rateLimited', { count: Math.ceil(retryAfterSec / 60) })
    : getErrorMessage(error)
  return (
    <Screen
      footer={
        <>
          {error !== undefined && <Banner inset message={errorMessage} tone="danger" />}
          <Button busy={busy} disabled={!isOnline} label={submitLabel} onPress={onSubmit} />
        </>
      }
      header={
        <>
          <Header title={t('restore.title')} />
          <OfflineBanner message={t('restore.offline')} />
        </>
      }
      scroll>
      <View style={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xl },
  message: { marginBottom: spacing.md },
})
