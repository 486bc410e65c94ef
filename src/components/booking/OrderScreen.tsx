import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatDayAndTime } from '../../global/dates'
import { formatStudioName } from '../../global/sessions'
import { joinParts } from '../../global/text'
import { colors, separator, spacing } from '../../global/theme'
import useNow from '../../hooks/useNow'
import Banner from '../Banner'
import Header from '../Header'
import OfflineBanner from '../OfflineBanner'
import Screen from '../Screen'
import Text from '../Text'
import type { LoadedSession } from './SessionLoader'

type Props = LoadedSession & {
  children: ReactNode
  /** Why the last submission failed. */
  error?: string
  footer: ReactNode
  partySize: number
  title: string
}

/** The frame of a form that confirms a booking, a change or a waitlist entry. */
export default function OrderScreen(props: Props): ReactElement {
  const { children, error, footer, partySize, session, studio, title } = props
  const { t } = useTranslation(['booking', 'common'])
  const now = useNow()
  const header = (
    <>
      <Header title={title} />
      <OfflineBanner message={t('offline')} />
      {error !== undefined && <Banner message={error} tone="danger" />}
    </>
  )
  return (
    <Screen footer={footer} header={header} scroll>
      <View style={styles.summary}>
        <Text variant="title">{session.title}</Text>
        <Text color="textSecondary" variant="caption">
          {joinParts(
            formatDayAndTime(session.startsAt, studio.timezone, now),
            formatStudioName(studio),
            t('common:partyOf', { size: partySize }),
          )}
        </Text>
      </View>
      <View style={styles.form}>{children}</View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, padding: spacing.gutter },
  summary: {
    ...separator,
    backgroundColor: colors.background,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
  },
})
