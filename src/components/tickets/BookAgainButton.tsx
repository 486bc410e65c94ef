import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorCode, getErrorMessage } from '../../api/errors'
import { api } from '../../api/generated'
import type { LocalTicket } from '../../global/tickets'
import { showToast } from '../../global/toast'
import useAppNavigation from '../../hooks/useAppNavigation'
import { useAppDispatch } from '../../redux/hooks'
import { studioSelected } from '../../redux/settings'
import Button from '../Button'

type Props = { ticket: LocalTicket }

/** Opens the next class with the ticket's title at the ticket's studio. */
export default function BookAgainButton({ ticket }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const dispatch = useAppDispatch()
  const navigation = useAppNavigation()
  const [fetchNextSession, { isFetching }] = api.endpoints.getNextSession.useLazyQuery()
  const { studioId, title } = ticket.sessionSnapshot

  async function openNextSession(): Promise<void> {
    const result = await fetchNextSession({ studioId, title })
    if (result.isSuccess) {
      navigation.navigate('ClassDetail', { partySize: ticket.partySize, sessionId: result.data.id })
    } else if (getErrorCode(result.error) === 'class_not_found') {
      showToast('info', t('bookAgain.none', { title }))
      dispatch(studioSelected(studioId))
      navigation.popTo('Tabs', { screen: 'Schedule' })
    } else {
      showToast('error', getErrorMessage(result.error))
    }
  }

  return (
    <Button
      busy={isFetching}
      icon={RotateCcw}
      label={t('bookAgain.action')}
      onPress={() => void openNextSession()}
      variant="inverse"
    />
  )
}
