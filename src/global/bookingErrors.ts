import { getErrorMessage, toApiError } from '../api/errors'
import en from '../locales/en/booking.json'
import i18n from './i18n'
import { formatMoney } from './money'

function isKnownRefusal(code: string): code is keyof typeof en.refusals {
  return Object.hasOwn(en.refusals, code)
}

export function getSpotsLeftMessage(spotsLeft: number): string {
  return i18n.t('onlySpotsLeft', { count: spotsLeft, ns: 'booking' })
}

/** Returns the text for an error of a booking, a change, a cancellation or the waitlist. */
export function getBookingErrorMessage(error: unknown): string {
  const { code, details } = toApiError(error)
  if (code === 'class_full') {
    return getSpotsLeftMessage(details.spotsLeft ?? 0)
  }
  if (code === 'price_changed') {
    return i18n.t('priceChanged', { ns: 'booking', total: formatMoney(details.total ?? 0) })
  }
  return isKnownRefusal(code)
    ? i18n.t(`refusals.${code}`, { ns: 'booking' })
    : getErrorMessage(error)
}
