// The zod/v3 entry point is a sixth of the size of the default one, which Metro cannot tree-shake.
import { z } from 'zod/v3'
import type common from '../locales/en/common.json'
import i18n from './i18n'
import { parsePhone } from './phone'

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
  .trim()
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
  .trim()
  .toLowerCase()
  .refine(
    (email) => z.string().max(MAX_EMAIL_LENGTH).email().safeParse(email).success,
    translateIssue('emailInvalid'),
  )

export const guestNameSchema = printableSchema.refine(
  (name) => countCharacters(name) <= MAX_GUEST_NAME_LENGTH,
  translateIssue('guestNameTooLong'),
)

/** Its output is trimmed, with the phone number in E.164. */
export const contactSchema = z.object({ email: emailSchema, name: nameSchema, phone: phoneSchema })

export type Contact = z.infer<typeof contactSchema>
