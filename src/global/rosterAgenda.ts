import { type CalendarDate, getCalendarDate } from './dates'
import type { LocalClass } from './roster'

export type AgendaItem =
  | { id: CalendarDate; isToday: boolean; type: 'day' }
  | { id: string; rosterClass: LocalClass; type: 'class' }
  | { id: 'freeToday'; type: 'freeToday' }

/** Lists `classes` under their days, from today on. A cached roster can hold earlier ones. */
export function buildAgenda(classes: LocalClass[], now: number): AgendaItem[] {
  const items: AgendaItem[] = []
  let currentDate: CalendarDate | undefined
  for (const rosterClass of classes) {
    const date = getCalendarDate(rosterClass.startsAt, rosterClass.studio.timezone)
    const today = getCalendarDate(now, rosterClass.studio.timezone)
    if (date < today) {
      continue
    }
    if (items.length === 0 && date > today) {
      items.push({ id: today, isToday: true, type: 'day' }, { id: 'freeToday', type: 'freeToday' })
    }
    if (currentDate === undefined || date > currentDate) {
      items.push({ id: date, isToday: date === today, type: 'day' })
      currentDate = date
    }
    items.push({ id: rosterClass.id, rosterClass, type: 'class' })
  }
  return items
}
