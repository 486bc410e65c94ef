import type { RosterBooking } from '../api/generated'
import type { ScanOutcome } from '../redux/trainer/checkIn'
import { formatDay, formatTime, getEndTime, type Instant } from './dates'
import i18n from './i18n'
import { formatMoney } from './money'
import { countCheckedIn, getCheckInOpeningTime, type LocalClass } from './roster'
import { getFirstName } from './sessions'
import { joinParts } from './text'

const t = i18n.getFixedT(null, ['trainer', 'common'])

/** Formats `instant` as "Today, 09:00". */
export function formatMoment(instant: Instant, timezone: string, now: number): string {
  return `${formatDay(instant, timezone, now)}, ${formatTime(instant, timezone)}`
}

/** Returns "4/10 checked in". */
export function describeCount(rosterClass: LocalClass): string {
  return t('count', { booked: rosterClass.bookedCount, checkedIn: countCheckedIn(rosterClass) })
}

function listExtras({ services }: RosterBooking): string[] {
  return services.map(({ name, qty }) => `${name}\u00A0×\u00A0${qty}`)
}

/** Returns "Party of 3 · Mat × 3". */
export function describeParty(booking: RosterBooking): string {
  return joinParts(t('common:partyOf', { size: booking.partySize }), ...listExtras(booking))
}

export function describeGuests(booking: RosterBooking, { type }: LocalClass): string | undefined {
  const names = booking.guestNames.join(', ')
  return names ? t(type === 'kids' ? 'booking.children' : 'booking.guests', { names }) : undefined
}

/** Returns the card use and the amount due, such as "Member card · Rp 20.000 to pay". */
export function describePayment(booking: { amountDue: number; creditsUsed?: number }): string {
  const { amountDue, creditsUsed } = booking
  const parts: string[] = creditsUsed ? [t('booking.memberCard')] : []
  if (amountDue !== 0) {
    const amount = formatMoney(Math.abs(amountDue))
    parts.push(t(amountDue > 0 ? 'booking.toPay' : 'booking.toRefund', { amount }))
  }
  return parts.length > 0 ? joinParts(...parts) : t('booking.nothingToPay')
}

/** Says when check-in opens or when it closed. */
export function describeWindow(
  rosterClass: LocalClass,
  result: 'too_early' | 'too_late',
  now: number,
): string {
  const { timezone } = rosterClass.studio
  return result === 'too_early'
    ? t('window.too_early', {
        time: formatMoment(getCheckInOpeningTime(rosterClass), timezone, now),
      })
    : t('window.too_late', { time: formatTime(getEndTime(rosterClass), timezone) })
}

export function getResultTitle(outcome: ScanOutcome, { studio }: LocalClass): string {
  const { booking, checkedInAt, result } = outcome
  return t(`results.${result}`, {
    name: booking && getFirstName(booking.name),
    size: booking?.partySize,
    time: checkedInAt && formatTime(checkedInAt, studio.timezone),
  })
}

export function getResultDetail(outcome: ScanOutcome, rosterClass: LocalClass): string {
  const { booking, cacheTime, result, scannedAt, ticket } = outcome
  const { timezone } = rosterClass.studio
  switch (result) {
    case 'checked_in': {
      const order = joinParts(
        ...(ticket ? listExtras(ticket.booking) : []),
        describePayment({ amountDue: 0, ...ticket?.booking, ...booking }),
      )
      // The title has only the first name.
      const hasLongerName = booking && booking.name !== getFirstName(booking.name)
      return hasLongerName ? `${booking.name}\n${order}` : order
    }
    case 'already_checked_in':
    case 'cancelled':
      return booking
        ? joinParts(booking.name, t('common:partyOf', { size: booking.partySize }))
        : ''
    case 'too_early':
    case 'too_late':
      return describeWindow(rosterClass, result, scannedAt)
    case 'wrong_class': {
      if (!ticket || ticket.rosterClass.id === rosterClass.id) {
        return t('scanner.otherClass')
      }
      const { startsAt, studio, title } = ticket.rosterClass
      return joinParts(title, formatMoment(startsAt, studio.timezone, scannedAt))
    }
    case 'unknown_ticket':
      return cacheTime
        ? t('scanner.notInCache', { time: formatMoment(cacheTime, timezone, scannedAt) })
        : t('scanner.notATicket')
  }
}
