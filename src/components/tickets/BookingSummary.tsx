import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ClassSessionResponse, StudioResponse } from '../../api/generated'
import { formatDate, formatTime, getCalendarDate, getRelativeDayName } from '../../global/dates'
import { joinParts } from '../../global/text'
import { colors, COMPACT_FONT_SCALE, radius, spacing } from '../../global/theme'
import RowContent from '../RowContent'
import Text from '../Text'

type Props = {
  /** The status tags. */
  children: ReactNode
  muted: boolean
  now: number
  partySize: number
  session: ClassSessionResponse
  studio: StudioResponse
}

/** A date block beside a class's title, time, studio and party size. */
export default function BookingSummary(props: Props): ReactElement {
  const { children, muted, now, partySize, session, studio } = props
  const { t } = useTranslation()
  const { timezone } = studio
  const date = getCalendarDate(session.startsAt, timezone)
  const dayName =
    getRelativeDayName(date, getCalendarDate(now, timezone)) ?? formatDate(date, 'weekday')
  const dateColor = muted ? 'textSecondary' : 'onPrimary'
  return (
    <View style={styles.summary}>
      <View style={[styles.date, muted && styles.mutedDate]}>
        <Text color={dateColor} maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="label">
          {formatDate(date, 'month')}
        </Text>
        <Text color={dateColor} maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="heading">
          {formatDate(date, 'day')}
        </Text>
      </View>
      <RowContent>
        <Text variant="title">{session.title}</Text>
        <Text color="textSecondary" variant="caption">
          {joinParts(
            `${dayName}, ${formatTime(session.startsAt, timezone)}`,
            studio.name,
            t('partyOf', { size: partySize }),
          )}
        </Text>
        <View style={styles.tags}>{children}</View>
      </RowContent>
    </View>
  )
}

const styles = StyleSheet.create({
  date: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radius.control,
    minWidth: 52,
    paddingVertical: 7,
  },
  mutedDate: { backgroundColor: colors.fill },
  summary: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
})
