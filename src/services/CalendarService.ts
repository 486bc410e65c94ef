export type CalendarEvent = {
  title: string
  /** ISO 8601 with an offset. */
  startsAt: string
  /** ISO 8601 with an offset. */
  endsAt: string
  location: string
  notes?: string
}

export type CalendarService = {
  /** Requests the calendar permission if needed. Rejects when the event cannot be saved. */
  addEvent(event: CalendarEvent): Promise<'added' | 'denied'>
}
