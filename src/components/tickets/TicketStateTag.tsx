import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Tone } from '../../global/theme'
import { getTicketState, type LocalTicket, type TicketState } from '../../global/tickets'
import Tag from '../Tag'

const TONES: Record<TicketState, Tone> = {
  cancelled: 'danger',
  checked_in: 'success',
  confirmed: 'success',
  ended: 'muted',
  moved: 'warning',
}

type Props = { now: number; ticket: LocalTicket }

export default function TicketStateTag({ now, ticket }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const state = getTicketState(ticket, now)
  return <Tag label={t(`states.${state}`)} tone={TONES[state]} />
}
