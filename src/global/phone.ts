import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max'
import type { MaskArray } from 'react-native-mask-input'

const DEFAULT_REGION = 'ID'

/** Whitespace, punctuation, dashes and the invisible direction marks that pasting adds. */
const SEPARATORS = /[\s().\-/\u200B-\u200F\u2010-\u2015\u202A-\u202E\u2066-\u2069]/g

const DIALABLE = /^\+?\d*$/

/** Returns `text` in E.164, or undefined when it is not a valid phone number. */
export function parsePhone(text: string): string | undefined {
  const digits = text.replace(SEPARATORS, '')
  if (!DIALABLE.test(digits)) {
    return undefined
  }
  // Without "+", 628… also parses as a landline in area 0628.
  const number = parsePhoneNumberFromString(digits.replace(/^628/, '+628'), DEFAULT_REGION)
  return number?.isValid() ? number.number : undefined
}

/** Formats an E.164 number for display, as "+62 812 3456 7890". */
export function formatPhone(phone: string): string {
  return formatIncompletePhoneNumber(phone, DEFAULT_REGION)
}

/**
 * Builds the input mask that groups the digits of `text`. Text that cannot be grouped without
 * losing a character is kept as typed, so that validation refuses what the client entered.
 */
export function buildPhoneMask(text = ''): MaskArray {
  const digits = text.replace(SEPARATORS, '')
  const grouped = formatPhone(digits)
  if (grouped.replace(SEPARATORS, '') !== digits) {
    return text.split('').map(() => /./)
  }
  return grouped.split('').map((character) => (/\d/.test(character) ? /\d/ : character))
}
