import type { ReactElement } from 'react'
import MissingClass from '../../components/trainer/MissingClass'
import TicketScanner from '../../components/trainer/TicketScanner'
import { useAppSelector } from '../../redux/hooks'
import { selectClass } from '../../redux/trainer/selectors'
import type { TrainerScreenProps } from '../../TrainerRoutes'

export default function Scanner({ route }: TrainerScreenProps<'Scanner'>): ReactElement {
  const rosterClass = useAppSelector((state) => selectClass(state, route.params.sessionId))
  return rosterClass ? <TicketScanner rosterClass={rosterClass} /> : <MissingClass />
}
