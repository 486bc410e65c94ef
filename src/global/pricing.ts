import type { ClassSessionResponse, MemberCardResponse } from '../api/generated'
import { getTimestamp } from './dates'

type PricedService = { qty: number; serviceId: string; unitPrice: number }

type PricedOrder = {
  classPrice: number
  classType: ClassSessionResponse['type']
  partySize: number
  services: PricedService[]
}

type CardCoverage = Pick<
  MemberCardResponse,
  'coveredClassTypes' | 'creditsLeft' | 'includedServiceIds'
>

export type Price = { creditsUsed: number; total: number }

/** Applies the server's rules; cases/pricing.json pins both. */
export function calculatePrice(order: PricedOrder, card?: CardCoverage): Price {
  const { classPrice, classType, partySize, services } = order
  const creditsUsed = card?.coveredClassTypes.includes(classType)
    ? Math.min(card.creditsLeft, partySize)
    : 0
  const servicesTotal = services
    .filter(({ serviceId }) => !card?.includedServiceIds.includes(serviceId))
    .reduce((sum, { qty, unitPrice }) => sum + qty * unitPrice, 0)
  return { creditsUsed, total: classPrice * (partySize - creditsUsed) + servicesTotal }
}

function getExpiryTime(card: MemberCardResponse): number {
  return getTimestamp(card.expiresAt ?? 0)
}

/**
 * Returns the usable card that gives the lowest total, then the one that expires first.
 * A card that saves nothing on `order` is never returned.
 */
export function findBestCard(
  cards: MemberCardResponse[],
  order: PricedOrder,
  startsAt: string,
): MemberCardResponse | undefined {
  const getTotal = (card?: MemberCardResponse): number => calculatePrice(order, card).total
  return cards
    .filter((card) => card.status === 'active' && card.creditsLeft > 0)
    .filter((card) => getTimestamp(startsAt) < getExpiryTime(card))
    .filter((card) => getTotal(card) < getTotal())
    .sort((a, b) => getTotal(a) - getTotal(b) || getExpiryTime(a) - getExpiryTime(b))[0]
}
