import type { CalendarEvent, CalendarService } from '../../src/services'
import { CallLog } from './CallLog'

export class FakeCalendar extends CallLog<CalendarEvent> implements CalendarService {
  isPermissionGranted = true

  addEvent = async (event: CalendarEvent) => {
    if (!this.isPermissionGranted) {
      return 'denied' as const
    }
    this.record(event)
    return 'added' as const
  }
}
