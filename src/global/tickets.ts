import type { BookingResponse, ClassSessionResponse } from '../api/generated'
import { getTimestamp } from './dates'
import { hasEnded, hasStarted } from './sessions'

/** The phone's copy of a booking. */
export type LocalTicket = Omit<BookingResponse, 'id' | 'session' | 'status'> & {
  bookingId: string
  /** The start that the client booked, if the studio has moved the class since. */
  rescheduledFrom: string | null
  savedAt: string
  sessionSnapshot: ClassSessionResponse
  /** `moved`: a restore took the booking to another phone. */
  status: BookingResponse['status'] | 'moved'
}

export type TicketState = LocalTicket['status'] | 'ended'

function getRescheduledFrom(session: ClassSessionResponse, previous?: LocalTicket): string | null {
  if (previous?.sessionId !== session.id) {
    return null
  }
  const bookedStart = previous.rescheduledFrom ?? previous.sessionSnapshot.startsAt
  return getTimestamp(bookedStart) === getTimestamp(session.startsAt) ? null : bookedStart
}

/** Builds the ticket of `booking`, keeping what only the `previous` copy knows. */
export function buildTicket(
  { id, session, ...booking }: BookingResponse,
  previous: LocalTicket | undefined,
  receivedAt: number,
): LocalTicket {
  return {
    ...booking,
    bookingId: id,
    rescheduledFrom: getRescheduledFrom(session, previous),
    savedAt: previous?.savedAt ?? new Date(receivedAt).toISOString(),
    sessionSnapshot: session,
  }
}

export function getTicketState(ticket: LocalTicket, now: number): TicketState {
  const isUnused = ticket.status === 'confirmed' && hasEnded(ticket.sessionSnapshot, now)
  return isUnused ? 'ended' : ticket.status
}

/** Whether the ticket admits its party, and so shows its QR code. */
export function isTicketValid(ticket: LocalTicket, now: number): boolean {
  const isBooked = ticket.status === 'confirmed' || ticket.status === 'checked_in'
  return isBooked && !hasEnded(ticket.sessionSnapshot, now)
}

/** Whether the client can still change or cancel the booking. */
export function isTicketEditable(ticket: LocalTicket, now: number): boolean {
  return ticket.status === 'confirmed' && !hasStarted(ticket.sessionSnapshot, now)
}
