import Zap from 'lucide-react-native/icons/zap'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { type CalendarDate, formatDate, getRelativeDayName, getZoneName } from '../../global/dates'
import { colors, COMPACT_FONT_SCALE, radius, sizes, spacing } from '../../global/theme'
import Icon from '../Icon'
import Text from '../Text'
import Touchable from '../Touchable'

type Props = {
  date: CalendarDate
  isFreeOnly: boolean
  onFreeOnlyChange: (isFreeOnly: boolean) => void
  timezone: string
  today: CalendarDate
}

/** The selected day's name, and the "Free now" filter. */
export default function DayHeading(props: Props): ReactElement {
  const { date, isFreeOnly, onFreeOnlyChange, timezone, today } = props
  const { t } = useTranslation('schedule')
  const dayName = getRelativeDayName(date, today)
  const filterColor = isFreeOnly ? 'onPrimary' : 'primary'
  return (
    <View style={styles.row}>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        role="heading"
        style={styles.date}
        variant="titleSmall">
        {dayName ? `${dayName}, ${formatDate(date, 'dayMonth')}` : formatDate(date, 'long')}{' '}
        <Text color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption">
          {getZoneName(timezone)}
        </Text>
      </Text>
      <Touchable
        aria-checked={isFreeOnly}
        onPress={() => onFreeOnlyChange(!isFreeOnly)}
        role="switch"
        style={styles.filter}>
        <View style={[styles.chip, isFreeOnly && styles.checkedChip]}>
          <Icon color={filterColor} icon={Zap} size={14} />
          <Text
            color={filterColor}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="captionMedium">
            {t('freeNow')}
          </Text>
        </View>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  checkedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
  chip: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
  },
  date: { flex: 1 },
  filter: { justifyContent: 'center', minHeight: sizes.touchTarget },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
})
