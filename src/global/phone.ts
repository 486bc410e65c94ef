import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max'
import type { MaskArray } from 'react-native-mask-input'
import { cleanText } from './text'

const DEFAULT_REGION = 'ID'

const SEPARATORS = /[\s()./\-\u2010-\u2015]/g

const DIALABLE = /^\+?\d*$/

function removeSeparators(text: string): string {
  return cleanText(text).replace(SEPARATORS, '')
}

/** Returns `text` in E.164, or undefined when it is not a valid phone number. */
export function parsePhone(text: string): string | undefined {
  const digits = removeSeparators(text)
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
  const digits = removeSeparators(text)
  const grouped = formatPhone(digits)
  if (removeSeparators(grouped) !== digits) {
    return text.split('').map(() => /./)
  }
  return grouped.split('').map((character) => (/\d/.test(character) ? /\d/ : character))
}
