import { useTranslation } from 'react-i18next'
import { getEndTime } from '../global/dates'
import { formatStudioName } from '../global/sessions'
import type { LocalTicket } from '../global/tickets'
import { showToast } from '../global/toast'
import { useServices } from '../services'

type TicketActions = { addToCalendar: () => void; openDirections: () => void }

/** Returns the actions that hand a ticket to another app. Each one reports its own failure. */
export default function useTicketActions(ticket: LocalTicket): TicketActions {
  const { t } = useTranslation(['tickets', 'common'])
  const { calendar, linking } = useServices()
  const { partySize, sessionSnapshot: session, studio } = ticket
  const location = `${formatStudioName(studio)}, ${studio.address}`

  async function addEvent(): Promise<void> {
    const result = await calendar.addEvent({
      endsAt: new Date(getEndTime(session)).toISOString(),
      location,
      notes: t('calendar.notes', { count: partySize, trainer: session.trainerName }),
      startsAt: new Date(session.startsAt).toISOString(),
      title: session.title,
    })
    if (result === 'added') {
      showToast('success', t('calendar.added'))
    } else {
      showToast('error', t('calendar.denied'), () => void linking.openSettings())
    }
  }

  return {
    addToCalendar: () => {
      addEvent().catch(() => showToast('error', t('calendar.failed')))
    },
    openDirections: () => {
      linking.openDirections(location).catch(() => {
        showToast('error', t('directionsFailed', { address: studio.address }))
      })
    },
  }
}
