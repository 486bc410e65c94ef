import { type ReactElement, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { CalendarProvider, WeekCalendar } from 'react-native-calendars'
import { type CalendarDate, getWeekdayIndex } from '../../global/dates'
import { separator, spacing } from '../../global/theme'
import DateStripDay, { DAY_HEIGHT, DateStripContext } from './DateStripDay'

type Props = {
  onSelect: (date: CalendarDate) => void
  selectedDate: CalendarDate
  /** The studio's today, which starts the first page. */
  today: CalendarDate
}

/** Pages of seven days. Swiping to a page selects its first day. */
export default function DateStrip({ onSelect, selectedDate, today }: Props): ReactElement {
  const { width } = useWindowDimensions()
  const [resetCount, setResetCount] = useState(0)
  const selection = useMemo(
    () => ({ onSelect, selectedDate, today }),
    [onSelect, selectedDate, today],
  )

  function handleDateChange(date: CalendarDate): void {
    if (date < today) {
      // WeekCalendar has no first page, so a swipe into the past remounts it on the selected day.
      setResetCount(resetCount + 1)
    } else {
      onSelect(date)
    }
  }

  return (
    <DateStripContext value={selection}>
      <CalendarProvider
        date={selectedDate}
        // WeekCalendar reads its width and first day only when it mounts.
        key={`${today}/${width}/${resetCount}`}
        onDateChanged={handleDateChange}
        style={styles.strip}>
        <WeekCalendar
          allowShadow={false}
          calendarHeight={DAY_HEIGHT}
          calendarWidth={width}
          dayComponent={DateStripDay}
          firstDay={getWeekdayIndex(today)}
          hideDayNames
          style={styles.week}
          testID="date-strip"
        />
      </CalendarProvider>
    </DateStripContext>
  )
}

const styles = StyleSheet.create({
  strip: { ...separator, flex: 0, flexBasis: DAY_HEIGHT + 1, flexShrink: 0 },
  week: { marginBottom: 0, marginTop: 0, paddingLeft: spacing.xs, paddingRight: spacing.xs },
})
