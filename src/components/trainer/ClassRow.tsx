import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatTimeRange } from '../../global/dates'
import { countCheckedIn, getCheckInWindow, type LocalClass } from '../../global/roster'
import { joinParts } from '../../global/text'
import { colors, COMPACT_FONT_SCALE, radius, separator, spacing } from '../../global/theme'
import Tag from '../Tag'
import Text from '../Text'
import Touchable from '../Touchable'

type Props = { now: number; onPress: () => void; rosterClass: LocalClass }

export default function ClassRow({ now, onPress, rosterClass }: Props): ReactElement {
  const { t } = useTranslation(['trainer', 'common'])
  const { bookedCount, status, studio, title, type } = rosterClass
  const checkedInCount = countCheckedIn(rosterClass)
  const phase = status === 'cancelled' ? status : getCheckInWindow(rosterClass, now)
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <View style={styles.timeLine}>
            <Text variant="smallMedium">{formatTimeRange(rosterClass, studio.timezone)}</Text>
            {phase === 'open' && <Tag label={t('home.checkInOpen')} tone="success" />}
            {phase === 'too_late' && <Tag label={t('home.ended')} tone="muted" />}
            {phase === 'cancelled' && <Tag label={t('booking.cancelled')} tone="danger" />}
          </View>
          <Text color={phase === 'cancelled' ? 'textSecondary' : 'primary'} variant="title">
            {title}
          </Text>
          <Text color="textSecondary" variant="caption">
            {joinParts(t(`common:classTypes.${type}`), studio.name)}
          </Text>
        </View>
        {phase !== 'cancelled' && (
          <View style={styles.count}>
            <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="heading">
              {`${checkedInCount}/${bookedCount}`}
            </Text>
            <Text
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="caption">
              {t('home.checkedIn')}
            </Text>
          </View>
        )}
      </View>
      {phase === 'open' && bookedCount > 0 && (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * checkedInCount) / bookedCount}%` }]} />
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  count: { alignItems: 'flex-end' },
  progress: { backgroundColor: colors.primary, flex: 1 },
  row: {
    ...separator,
    backgroundColor: colors.surface,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  timeLine: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  track: {
    backgroundColor: colors.border,
    borderRadius: radius.round,
    height: spacing.xs,
    overflow: 'hidden',
  },
})
