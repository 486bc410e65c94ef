import type { CardProductResponse, MemberCardResponse } from '../api/generated'
import type cardTexts from '../locales/en/cards.json'
import { formatDate, getCalendarDate, getTimestamp, MINUTE_MS } from './dates'
import i18n from './i18n'
import { joinParts } from './text'

/** Cards work at every studio, and their days end in this timezone. */
export const CARD_TIMEZONE = 'Asia/Jakarta'

const EXPIRY_WARNING_MS = 7 * 24 * 60 * MINUTE_MS

type CardTerms = Omit<CardProductResponse, 'currency'>

const CARD_STATES = ['pending', 'expiring', 'active', 'spent', 'expired', 'refunded'] as const

export type CardState = (typeof CARD_STATES)[number]

/** Refines `card.status` with its balance and the time, which also works offline. */
export function getCardState(card: MemberCardResponse, now: number): CardState {
  if (card.status !== 'active') {
    return card.status
  }
  const remainingMs = getTimestamp(card.expiresAt ?? 0) - now
  if (remainingMs <= 0) {
    return 'expired'
  }
  if (card.creditsLeft === 0) {
    return 'spent'
  }
  return remainingMs <= EXPIRY_WARNING_MS ? 'expiring' : 'active'
}

/** Orders cards by how much they need the client's attention, and otherwise keeps their order. */
export function sortCards(cards: MemberCardResponse[], now: number): MemberCardResponse[] {
  return CARD_STATES.flatMap((state) => cards.filter((card) => getCardState(card, now) === state))
}

/** Formats the last day before `deadline`, which is the first instant after that day. */
export function formatLastDay(deadline: string): string {
  return formatDate(getCalendarDate(getTimestamp(deadline) - 1, CARD_TIMEZONE), 'shortWithYear')
}

function formatList(items: string[], conjunction: 'and' | 'or'): string {
  const first = items.slice(0, -1).join(', ')
  const last = items.at(-1) ?? ''
  return first ? i18n.t(`terms.${conjunction}`, { first, last, ns: 'cards' }) : last
}

/** Returns "5 group class credits · valid 30 days". */
export function describeCredits({ coveredClassTypes, credits, validDays }: CardTerms): string {
  const t = i18n.getFixedT(null, 'cards')
  const types = formatList(
    coveredClassTypes.map((type) => t(`terms.classTypes.${type}`)),
    'or',
  )
  return joinParts(
    t('terms.credits', { count: credits, types }),
    t('terms.validity', { count: validDays }),
  )
}

/** Returns "Mat and Towel (Canggu) included", or undefined if no service is included. */
export function describeIncludedServices({ includedServices }: CardTerms): string | undefined {
  const names = includedServices.map(({ name, onlyAt }) =>
    onlyAt.length > 0 ? `${name} (${onlyAt.join(', ')})` : name,
  )
  return names.length > 0
    ? i18n.t('terms.included', { ns: 'cards', services: formatList(names, 'and') })
    : undefined
}

function hasRefusalText(code: string): code is keyof typeof cardTexts.refusals {
  return i18n.exists(`cards:refusals.${code}`)
}

/** Returns the text for the server's refusal of a purchase or its cancellation, if it has one. */
export function getRefusalMessage(code: string): string | undefined {
  return hasRefusalText(code) ? i18n.t(`refusals.${code}`, { ns: 'cards' }) : undefined
}
