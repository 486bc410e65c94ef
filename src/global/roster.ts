import type { CheckInRequest, CheckInResult, RosterBooking, RosterClass } from '../api/generated'
import { getEndTime, getTimestamp, MINUTE_MS } from './dates'

const CHECK_IN_LEAD_MS = 60 * MINUTE_MS
const TICKET_CODE = /^[\w-]{21}$/

/** A booking as it will be once the queue has synced. */
export type LocalBooking = RosterBooking & { isWaitingToSync?: boolean }

export type LocalClass = Omit<RosterClass, 'bookings' | 'checkedInCount'> & {
  bookings: LocalBooking[]
}

export type Ticket = { booking: LocalBooking; rosterClass: LocalClass }

export function isTicketCode(text: string): boolean {
  return TICKET_CODE.test(text)
}

export function getCheckInOpeningTime(rosterClass: LocalClass): number {
  return getTimestamp(rosterClass.startsAt) - CHECK_IN_LEAD_MS
}

export function getCheckInWindow(
  rosterClass: LocalClass,
  time: number,
): 'open' | 'too_early' | 'too_late' {
  if (time < getCheckInOpeningTime(rosterClass)) {
    return 'too_early'
  }
  return time > getEndTime(rosterClass) ? 'too_late' : 'open'
}

/** The server's `evaluate_ticket` applies the same rules. */
export function evaluateTicket(ticket: Ticket | undefined, scan: CheckInRequest): CheckInResult {
  if (!ticket) {
    return 'unknown_ticket'
  }
  if (ticket.rosterClass.id !== scan.sessionId) {
    return 'wrong_class'
  }
  if (ticket.booking.status !== 'confirmed') {
    return ticket.booking.status === 'cancelled' ? 'cancelled' : 'already_checked_in'
  }
  const checkInWindow = getCheckInWindow(ticket.rosterClass, getTimestamp(scan.scannedAt))
  return checkInWindow === 'open' ? 'checked_in' : checkInWindow
}

/** Counts people, not bookings. */
export function countCheckedIn(rosterClass: LocalClass): number {
  return rosterClass.bookings
    .filter((booking) => booking.status === 'checked_in')
    .reduce((count, booking) => count + booking.partySize, 0)
}

/** Checks in the booking of `scan` in the draft `classes`, and returns it if it changed. */
export function applyCheckIn(
  classes: LocalClass[],
  { code, scanId, scannedAt, sessionId }: CheckInRequest,
): LocalBooking | undefined {
  const booking = classes
    .find((rosterClass) => rosterClass.id === sessionId)
    ?.bookings.find((candidate) => candidate.code === code && candidate.status === 'confirmed')
  return booking && Object.assign(booking, { checkedInAt: scannedAt, scanId, status: 'checked_in' })
}

/** Reverts the check-in of `scanId` in the draft `classes`, and returns its booking. */
export function applyUndo(classes: LocalClass[], scanId: string): LocalBooking | undefined {
  const booking = classes
    .flatMap((rosterClass) => rosterClass.bookings)
    .find((candidate) => candidate.scanId === scanId && candidate.status === 'checked_in')
  return booking && Object.assign(booking, { checkedInAt: null, scanId: null, status: 'confirmed' })
}
