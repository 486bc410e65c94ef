import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ClassSessionResponse } from '../../api/generated'
import { type Availability, getAvailability } from '../../global/sessions'
import type { Tone } from '../../global/theme'
import Tag from '../Tag'

const MAX_SCARCE_SPOT_COUNT = 2

const TONES: Record<Availability, Tone> = {
  cancelled: 'danger',
  ended: 'muted',
  full: 'neutral',
  open: 'neutral',
  started: 'muted',
}

type Props = { now: number; session: ClassSessionResponse }

export default function AvailabilityTag({ now, session }: Props): ReactElement {
  const { t } = useTranslation('schedule')
  const availability = getAvailability(session, now)
  if (availability !== 'open') {
    return <Tag label={t(`availability.${availability}`)} tone={TONES[availability]} />
  }
  const isScarce = session.spotsLeft <= MAX_SCARCE_SPOT_COUNT
  return (
    <Tag label={t('spots', { count: session.spotsLeft })} tone={isScarce ? 'accent' : TONES.open} />
  )
}
