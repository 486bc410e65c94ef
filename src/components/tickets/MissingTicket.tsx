import TicketX from 'lucide-react-native/icons/ticket-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useListBookingsQuery } from '../../api/generated'
import EmptyState from '../EmptyState'
import ErrorState from '../ErrorState'
import Header from '../Header'
import RestoreButton from '../restore/RestoreButton'
import Screen from '../Screen'
import Skeleton from '../Skeleton'

/** Shown for a booking that is not stored on the phone, while the server is asked for it. */
export default function MissingTicket(): ReactElement {
  const { t } = useTranslation('tickets')
  const query = useListBookingsQuery({}, { refetchOnMountOrArgChange: true })

  function renderContent(): ReactElement {
    if (query.isFetching) {
      return <Skeleton rowCount={3} />
    }
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    }
    return (
      <EmptyState icon={TicketX} message={t('missing.message')} title={t('missing.title')}>
        <RestoreButton />
      </EmptyState>
    )
  }

  return (
    <Screen header={<Header title={t('ticketTitle')} />} scroll>
      {renderContent()}
    </Screen>
  )
}
