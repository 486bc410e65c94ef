import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range'
import 'moment/locale/id'
import i18n from './i18n'

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = string | number

/** A date without a time or timezone, as YYYY-MM-DD. */
export type CalendarDate = string

export const MINUTE_MS = 60_000

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD'

const DATE_FORMATS = {
  day: 'D',
  month: 'MMM',
  weekday: 'ddd',
  dayMonth: 'D MMMM',
  short: 'D MMM',
  shortWithWeekday: 'ddd, D MMM',
  shortWithYear: 'D MMM YYYY',
  long: 'dddd, D MMMM',
} as const

type DateStyle = keyof typeof DATE_FORMATS

export function getCalendarDate(instant: Instant, timezone: string): CalendarDate {
  return moment.tz(instant, timezone).format(CALENDAR_DATE_FORMAT)
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT)
}

/** Returns the day of the week of `date`, from 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return moment.utc(date).day()
}

export function getTimestamp(instant: Instant): number {
  return new Date(instant).getTime()
}

/** Returns the end of a class, in milliseconds since the epoch. */
export function getEndTime(session: { startsAt: string; durationMin: number }): number {
  return getTimestamp(session.startsAt) + session.durationMin * MINUTE_MS
}

/** Returns the abbreviation of `timezone`, such as WIB or WITA. */
export function getZoneName(timezone: string): string {
  return moment.tz(timezone).zoneAbbr()
}

export function formatTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format(i18n.t('dates.timeFormat'))
}

/** Formats the start and end of a class, as "09:00 – 10:00". */
export function formatTimeRange(
  session: { startsAt: string; durationMin: number },
  timezone: string,
): string {
  return `${formatTime(session.startsAt, timezone)} – ${formatTime(getEndTime(session), timezone)}`
}

export function formatDate(date: CalendarDate, style: DateStyle): string {
  return moment.utc(date).locale(i18n.language).format(DATE_FORMATS[style])
}

/** Returns "Today", "Tomorrow" or "Yesterday", or undefined for any other date. */
export function getRelativeDayName(date: CalendarDate, today: CalendarDate): string | undefined {
  const names = {
    [addDays(today, -1)]: i18n.t('dates.yesterday'),
    [today]: i18n.t('dates.today'),
    [addDays(today, 1)]: i18n.t('dates.tomorrow'),
  }
  return names[date]
}

/** Formats the day of `instant` in `timezone`, as "Today" or "Thu, 14 Jan". */
export function formatDay(instant: Instant, timezone: string, now: number): string {
  const date = getCalendarDate(instant, timezone)
  const today = getCalendarDate(now, timezone)
  const isThisYear = moment.utc(date).isSame(moment.utc(today), 'year')
  return (
    getRelativeDayName(date, today) ??
    formatDate(date, isThisYear ? 'shortWithWeekday' : 'shortWithYear')
  )
}

/** Formats `instant` in `timezone`, as "Today, 09:00 WITA". */
export function formatDayAndTime(instant: Instant, timezone: string, now: number): string {
  const day = formatDay(instant, timezone, now)
  return `${day}, ${formatTime(instant, timezone)} ${getZoneName(timezone)}`
}

/** Formats `instant` in `timezone`, as "11 Jan, 09:00 WITA", for text that is read later. */
export function formatDateAndTime(instant: Instant, timezone: string): string {
  const date = formatDate(getCalendarDate(instant, timezone), 'short')
  return `${date}, ${formatTime(instant, timezone)} ${getZoneName(timezone)}`
}
