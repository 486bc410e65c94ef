import { createContext, type ReactElement, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { DateData } from 'react-native-calendars'
import { type CalendarDate, formatDate } from '../../global/dates'
import { colors, COMPACT_FONT_SCALE } from '../../global/theme'
import Text from '../Text'
import Touchable from '../Touchable'

export const DAY_HEIGHT = 60

type Selection = {
  onSelect: (date: CalendarDate) => void
  selectedDate: CalendarDate
  today: CalendarDate
}

/** Carries the selection past WeekCalendar, which memoizes its days. */
export const DateStripContext = createContext<Selection | null>(null)

type Props = { date?: DateData }

export default function DateStripDay(props: Props): ReactElement | null {
  const { i18n } = useTranslation()
  const selection = useContext(DateStripContext)
  const date = props.date?.dateString
  if (!selection || date === undefined || date < selection.today) {
    return null
  }
  const isSelected = date === selection.selectedDate
  const color = isSelected ? 'primary' : 'textSecondary'
  return (
    <Touchable
      accessibilityLanguage={i18n.language}
      aria-label={formatDate(date, 'long')}
      onPress={() => selection.onSelect(date)}
      accessibilityState={{ selected: isSelected }}
      style={styles.day}>
      <Text
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.weekday}
        variant="micro">
        {formatDate(date, 'weekday')}
      </Text>
      <Text color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="title">
        {formatDate(date, 'day')}
      </Text>
      {isSelected && <View style={styles.underline} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    height: DAY_HEIGHT,
    justifyContent: 'center',
  },
  underline: {
    backgroundColor: colors.primary,
    bottom: 0,
    height: 4,
    position: 'absolute',
    width: 40,
  },
  weekday: { textTransform: 'uppercase' },
})
