import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatDay, formatTimeRange, getZoneName } from '../../global/dates'
import { formatStudioName } from '../../global/sessions'
import { joinParts } from '../../global/text'
import { colors, separator, spacing } from '../../global/theme'
import useIsLargeText from '../../hooks/useIsLargeText'
import Avatar from '../Avatar'
import RowContent from '../RowContent'
import AvailabilityTag from '../schedule/AvailabilityTag'
import Text from '../Text'
import type { LoadedSession } from './SessionLoader'

/** Extends the black above the content, where a scroll bounce would show white. */
const OVERSCROLL_HEIGHT = 600

type Props = LoadedSession & { now: number }

/** The class's title, time, trainer and description. Its top continues the black header. */
export default function ClassIntro({ now, session, studio }: Props): ReactElement {
  const { t } = useTranslation(['booking', 'common', 'schedule'])
  const isLargeText = useIsLargeText()
  const { timezone } = studio
  const day = formatDay(session.startsAt, timezone, now)
  const time = `${formatTimeRange(session, timezone)} ${getZoneName(timezone)}`
  return (
    <>
      <View style={styles.hero}>
        <Text color="onPrimarySecondary" variant="label">
          {joinParts(
            t(`common:classTypes.${session.type}`),
            t('schedule:duration', { minutes: session.durationMin }),
          )}
        </Text>
        <Text color="onPrimary" role="heading" variant="display">
          {session.title}
        </Text>
        <Text color="onPrimarySecondary" variant="small">
          {joinParts(`${day}, ${time}`, formatStudioName(studio))}
        </Text>
      </View>
      <View style={styles.about}>
        <View style={styles.trainer}>
          {!isLargeText && <Avatar name={session.trainerName} />}
          <RowContent>
            <Text variant="smallMedium">{session.trainerName}</Text>
            <Text color="textSecondary" variant="caption">
              {t('trainer')}
            </Text>
          </RowContent>
          <AvailabilityTag now={now} session={session} />
        </View>
        {session.description !== '' && <Text>{session.description}</Text>}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  about: {
    ...separator,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  hero: {
    backgroundColor: colors.primary,
    gap: 2,
    marginTop: -OVERSCROLL_HEIGHT,
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: OVERSCROLL_HEIGHT,
  },
  trainer: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
})
