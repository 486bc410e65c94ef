import { useState } from 'react'
import type { ServiceRequest } from '../api/generated'
import type { LocalTicket } from '../global/tickets'

/** Stands for the party size, whatever it becomes. */
const WHOLE_PARTY = Infinity

type ServiceQuantities = {
  /** The chosen services, with quantities of at most the party size. */
  services: ServiceRequest[]
  /** A `qty` of 0 removes the service. A `qty` equal to the party size follows it. */
  setQuantity: (serviceId: string, qty: number) => void
}

function getQuantityLimit(qty: number, partySize: number): number {
  return qty === partySize ? WHOLE_PARTY : qty
}

/** Holds the chosen extras, starting from those of the `ticket` being changed. */
export default function useServiceQuantities(
  partySize: number,
  ticket?: LocalTicket,
): ServiceQuantities {
  const [limits, setLimits] = useState<Record<string, number>>(() =>
    Object.fromEntries(
      ticket?.services.map(({ qty, serviceId }) => [
        serviceId,
        getQuantityLimit(qty, ticket.partySize),
      ]) ?? [],
    ),
  )
  return {
    services: Object.entries(limits)
      .filter(([, limit]) => limit > 0)
      .map(([serviceId, limit]) => ({ qty: Math.min(limit, partySize), serviceId })),
    setQuantity: (serviceId, qty) => {
      setLimits({ ...limits, [serviceId]: getQuantityLimit(qty, partySize) })
    },
  }
}
