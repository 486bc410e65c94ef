import CalendarEvents from 'react-native-calendar-events'

import type { CalendarService } from '../services'

export const calendar: CalendarService = {
  async addEvent({ title, startsAt, endsAt, location, notes = '' }) {
    if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
      return 'denied'
    }
    await CalendarEvents.saveEvent(title, {
      calendarId: await findWritableCalendarId(),
      // The library parses only UTC timestamps with milliseconds.
      startDate: new Date(startsAt).toISOString(),
      endDate: new Date(endsAt).toISOString(),
      location,
      // iOS reads `notes` and Android reads `description`.
      notes,
      description: notes,
    })
    return 'added'
  },
}

/** Without a `calendarId`, Android writes to calendar 1, which can be read-only or absent. */
async function findWritableCalendarId() {
  const calendars = await CalendarEvents.findCalendars()
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications)
  const target = writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0]
  if (!target) {
    throw new Error('The phone has no writable calendar')
  }
  return target.id
}
