import type { ClassSessionResponse, StudioResponse } from '../api/generated'
import { getEndTime, getTimestamp } from './dates'

export const MAX_PARTY_SIZE = 6

export type Availability = 'cancelled' | 'ended' | 'full' | 'open' | 'started'

export function hasStarted(session: ClassSessionResponse, now: number): boolean {
  return getTimestamp(session.startsAt) <= now
}

export function hasEnded(session: ClassSessionResponse, now: number): boolean {
  return getEndTime(session) <= now
}

export function getAvailability(session: ClassSessionResponse, now: number): Availability {
  if (session.status === 'cancelled') {
    return 'cancelled'
  }
  if (hasEnded(session, now)) {
    return 'ended'
  }
  if (hasStarted(session, now)) {
    return 'started'
  }
  return session.spotsLeft > 0 ? 'open' : 'full'
}

/** Whether the class takes neither bookings nor waitlist entries. */
export function isClosed(availability: Availability): boolean {
  return availability !== 'open' && availability !== 'full'
}

/** Returns "Lentur Canggu" for the studio named "Canggu". */
export function formatStudioName(studio: StudioResponse): string {
  return `Lentur ${studio.name}`
}

/** Keeps the Balinese prefixes "I" and "Ni" with the word that follows them. */
export function getFirstName(name: string): string {
  return /^(?:(?:I|Ni) )?\S+/.exec(name)?.[0] ?? name
}
