import { useState } from 'react'
import type { ApiError } from '../api/errors'
import type {
  BookingOrder,
  ClassSessionResponse,
  MemberCardResponse,
  ServiceLineResponse,
} from '../api/generated'
import type { Selection } from '../global/navigation'
import { calculatePrice, findBestCard, type Price } from '../global/pricing'
import type { LocalTicket } from '../global/tickets'
import { selectMemberCards } from '../redux/cards'
import { useAppSelector } from '../redux/hooks'
import useOfferedServices from './useOfferedServices'

export type Quote = Price & {
  /** The card on offer, with the credits of the booking being changed added back. */
  card: MemberCardResponse | undefined
  classPrice: number
  /** Adopts the total of a `price_changed` refusal for as long as the order stays the same. */
  handleRefusal: (error: ApiError) => void
  isCardUsed: boolean
  lines: ServiceLineResponse[]
  order: BookingOrder
  setIsCardUsed: (isCardUsed: boolean) => void
}

function returnCredits(card: MemberCardResponse, ticket?: LocalTicket): MemberCardResponse {
  return card.id === ticket?.memberCardId
    ? { ...card, creditsLeft: card.creditsLeft + ticket.creditsUsed }
    : card
}

/** Prices a selection and builds its order. `ticket` is the booking that the order replaces. */
export default function useQuote(
  session: ClassSessionResponse,
  { partySize, services: quantities }: Omit<Selection, 'sessionId'>,
  ticket?: LocalTicket,
): Quote {
  const memberCards = useAppSelector(selectMemberCards)
  const offeredServices = useOfferedServices(session, ticket)
  const [isToggleOn, setIsCardUsed] = useState(ticket?.memberCardId !== null)
  const [serverTotals, setServerTotals] = useState<Record<string, number>>({})

  const classPrice = ticket?.sessionId === session.id ? ticket.classPrice : session.price
  const services = offeredServices.flatMap((service) =>
    quantities
      .filter(({ serviceId }) => serviceId === service.serviceId)
      .map(({ qty }) => ({ ...service, qty })),
  )
  const pricedOrder = { classPrice, classType: session.type, partySize, services }

  const cards = memberCards.map((memberCard) => returnCredits(memberCard, ticket))
  const bookedCards = cards.filter(({ id }) => id === ticket?.memberCardId)
  const card =
    findBestCard(bookedCards, pricedOrder, session.startsAt) ??
    findBestCard(cards, pricedOrder, session.startsAt)
  const usedCard = isToggleOn ? card : undefined
  const price = calculatePrice(pricedOrder, usedCard)

  const order = {
    memberCardId: usedCard?.id ?? null,
    partySize,
    services: services.map(({ qty, serviceId }) => ({ qty, serviceId })),
    sessionId: session.id,
  }
  const quoteKey = JSON.stringify([order, price])
  const total = serverTotals[quoteKey] ?? price.total

  return {
    card,
    classPrice,
    creditsUsed: price.creditsUsed,
    handleRefusal: ({ code, details }) => {
      if (code === 'price_changed' && typeof details.total === 'number') {
        setServerTotals({ [quoteKey]: details.total })
      }
    },
    isCardUsed: usedCard !== undefined,
    lines: services.map((service) => ({
      ...service,
      included: usedCard?.includedServiceIds.includes(service.serviceId) ?? false,
    })),
    order: { ...order, expectedTotal: total },
    setIsCardUsed,
    total,
  }
}
