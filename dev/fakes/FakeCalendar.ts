import type { CalendarEvent, CalendarService } from '../../src/services'
import { CallLog } from './CallLog'

export class FakeCalendar extends CallLog<CalendarEvent> implements CalendarService {
  isPermissionGranted = true

  addEvent = (event: CalendarEvent): Promise<'added' | 'denied'> => {
    if (!this.isPermissionGranted) {
      return Promise.resolve('denied')
    }
    this.record(event)
    return Promise.resolve('added')
  }
}
