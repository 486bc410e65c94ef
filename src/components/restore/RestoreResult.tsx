import CircleCheck from 'lucide-react-native/icons/circle-check'
import Search from 'lucide-react-native/icons/search'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { RestoreResponse } from '../../api/generated'
import useAppNavigation from '../../hooks/useAppNavigation'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Header from '../Header'
import Screen from '../Screen'

type Props = { result: RestoreResponse }

export default function RestoreResult({ result }: Props): ReactElement {
  const { bookingCount, cardCount, waitlistEntryCount } = result
  const { t } = useTranslation(['cards', 'common'])
  const navigation = useAppNavigation()
  const lines = (
    [
      ['cards', cardCount],
      ['bookings', bookingCount],
      ['waitlistEntries', waitlistEntryCount],
    ] as const
  )
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`restore.done.${kind}`, { count }))
  const isEmpty = lines.length === 0

  const footer = (
    <>
      {cardCount > 0 && (
        <Button
          label={t('restore.done.seeCards')}
          onPress={() => navigation.popTo('Tabs', { params: { view: 'mine' }, screen: 'Cards' })}
        />
      )}
      {bookingCount + waitlistEntryCount > 0 && (
        <Button
          label={t('restore.done.seeTickets')}
          onPress={() =>
            navigation.popTo('Tabs', { params: { view: 'upcoming' }, screen: 'Tickets' })
          }
          variant={cardCount > 0 ? 'outline' : 'primary'}
        />
      )}
      {isEmpty && <Button label={t('common:actions.close')} onPress={navigation.goBack} />}
    </>
  )

  return (
    <Screen footer={footer} header={<Header title={t('restore.title')} />} scroll>
      <EmptyState
        icon={isEmpty ? Search : CircleCheck}
        message={isEmpty ? t('restore.done.emptyMessage') : lines.join('\n')}
        title={t(isEmpty ? 'restore.done.emptyTitle' : 'restore.done.title')}
      />
    </Screen>
  )
}
