// The zod/v3 entry point is a sixth of the size of the default one, which Metro cannot tree-shake.
import { z } from 'zod/v3'
import type { ApiError } from '../api/errors'
import type common from '../locales/en/common.json'
import i18n from './i18n'
import { parsePhone } from './phone'
import { cleanText } from './text'

const MIN_NAME_LENGTH = 2
const MAX_NAME_LENGTH = 60
const MAX_GUEST_NAME_LENGTH = 40
const MAX_EMAIL_LENGTH = 254

/** Control characters and unpaired surrogates, which the server refuses. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u

/** Defers the translation to validation time, so that it follows the current language. */
function translateIssue(key: keyof typeof common.validation): () => { message: string } {
  return () => ({ message: i18n.t(`validation.${key}`) })
}

/** Counts code points, as the server does. */
function countCharacters(text: string): number {
  return Array.from(text).length
}

const printableSchema = z
  .string()
  .transform(cleanText)
  .refine((text) => !UNPRINTABLE.test(text), translateIssue('nameInvalid'))

const nameSchema = printableSchema.refine(
  (name) => countCharacters(name) >= MIN_NAME_LENGTH && countCharacters(name) <= MAX_NAME_LENGTH,
  translateIssue('nameLength'),
)

const phoneSchema = z
  .string()
  .transform((text) => parsePhone(text) ?? '')
  .refine((phone) => phone !== '', translateIssue('phoneInvalid'))

export const emailSchema = z
  .string()
  .transform((text) => cleanText(text).toLowerCase())
  .refine(
    (email) => z.string().max(MAX_EMAIL_LENGTH).email().safeParse(email).success,
    translateIssue('emailInvalid'),
  )

const guestNameSchema = printableSchema.refine(
  (name) => countCharacters(name) <= MAX_GUEST_NAME_LENGTH,
  translateIssue('guestNameTooLong'),
)

/** Its output is trimmed, with the phone number in E.164. */
export const contactSchema = z.object({ email: emailSchema, name: nameSchema, phone: phoneSchema })

export type Contact = z.infer<typeof contactSchema>

export const guestsSchema = z.object({ guestNames: z.array(guestNameSchema) })

export const bookingFormSchema = contactSchema.merge(guestsSchema)

export type BookingForm = z.infer<typeof bookingFormSchema>

/** Returns one form value for each of `fieldCount` guest name fields. */
export function resizeGuestNames(guestNames: string[], fieldCount: number): string[] {
  return Array.from({ length: fieldCount }, (_, index) => guestNames[index] ?? '')
}

const SERVER_FIELD_MESSAGES = {
  email: 'emailInvalid',
  name: 'nameLength',
  phone: 'phoneInvalid',
} as const

/** Returns the contact fields that the server refused in `error`, each with its message. */
export function getContactErrors({ details }: ApiError): [keyof Contact, string][] {
  return contactSchema
    .keyof()
    .options.filter((name) => details.fields?.some(({ field }) => field === name))
    .map((name) => [name, i18n.t(`validation.${SERVER_FIELD_MESSAGES[name]}`)])
}
