import { type ClassSessionResponse, useListServicesQuery } from '../api/generated'
import type { LocalTicket } from '../global/tickets'
import { useAppSelector } from '../redux/hooks'
import { selectServices } from '../redux/schedule'

export type OfferedService = { name: string; serviceId: string; unitPrice: number }

/** Returns the extras of a class. Within its own class, `ticket` keeps its extras and prices. */
export default function useOfferedServices(
  session: ClassSessionResponse,
  ticket?: LocalTicket,
): OfferedService[] {
  useListServicesQuery({ studioId: session.studioId })
  const services = useAppSelector((state) => selectServices(state, session.studioId)) ?? []
  const bookedLines = ticket?.sessionId === session.id ? ticket.services : []

  const offered = new Map<string, OfferedService>()
  for (const { id, name, unitPrice } of services) {
    offered.set(id, { name, serviceId: id, unitPrice })
  }
  for (const { name, serviceId, unitPrice } of bookedLines) {
    offered.set(serviceId, { name, serviceId, unitPrice })
  }
  return [...offered.values()]
}
