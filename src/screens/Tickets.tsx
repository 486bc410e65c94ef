import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { FlashList } from '@shopify/flash-list'
import TicketIcon from 'lucide-react-native/icons/ticket'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useListBookingsQuery, useListWaitlistEntriesQuery } from '../api/generated'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import Header from '../components/Header'
import RestoreButton from '../components/restore/RestoreButton'
import Screen from '../components/Screen'
import SegmentedControl from '../components/SegmentedControl'
import Skeleton from '../components/Skeleton'
import TicketRow from '../components/tickets/TicketRow'
import TicketsBanner from '../components/tickets/TicketsBanner'
import WaitlistCard from '../components/waitlist/WaitlistCard'
import type { TabParams } from '../global/navigation'
import { hasEnded, hasStarted } from '../global/sessions'
import { spacing } from '../global/theme'
import useNow from '../hooks/useNow'
import usePullToRefresh from '../hooks/usePullToRefresh'
import { useAppSelector } from '../redux/hooks'
import { selectTickets } from '../redux/tickets'
import { selectWaitlistEntries } from '../redux/waitlist'

const VIEWS = ['upcoming', 'past'] as const

export default function Tickets(props: BottomTabScreenProps<TabParams, 'Tickets'>): ReactElement {
  const { navigation, route } = props
  const { t } = useTranslation(['tickets', 'common'])
  const now = useNow()
  const tickets = useAppSelector(selectTickets)
  const entries = useAppSelector(selectWaitlistEntries).filter(
    ({ session }) => !hasStarted(session, now),
  )
  const bookingsQuery = useListBookingsQuery({})
  const waitlistQuery = useListWaitlistEntriesQuery()
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all([bookingsQuery.refetch(), waitlistQuery.refetch()]),
  )

  const hasBookings = tickets.length > 0 || entries.length > 0
  const view = route.params?.view ?? 'upcoming'
  const shownEntries = view === 'upcoming' ? entries : []
  const shownTickets =
    view === 'upcoming'
      ? tickets.filter((ticket) => !hasEnded(ticket.sessionSnapshot, now))
      : tickets.filter((ticket) => hasEnded(ticket.sessionSnapshot, now)).reverse()
  const isViewEmpty = shownTickets.length === 0 && shownEntries.length === 0

  function renderPlaceholder(): ReactElement {
    if (!hasBookings && bookingsQuery.isLoading) {
      return <Skeleton rowCount={3} />
    }
    const reason = hasBookings ? view : 'all'
    return (
      <EmptyState
        icon={TicketIcon}
        message={t(`empty.${reason}.message`)}
        title={t(`empty.${reason}.title`)}>
        <Button label={t('seeSchedule')} onPress={() => navigation.navigate('Schedule')} />
      </EmptyState>
    )
  }

  const header = (
    <>
      <Header leading="logo" title={t('common:tabs.Tickets')}>
        {hasBookings && (
          <SegmentedControl
            onChange={(value) => navigation.setParams({ view: value })}
            options={VIEWS.map((value) => ({ label: t(`views.${value}`), value }))}
            value={view}
          />
        )}
      </Header>
      <TicketsBanner hasRefreshFailed={bookingsQuery.isError} onRetry={pullToRefresh.onRefresh} />
    </>
  )

  return (
    <Screen background={isViewEmpty ? 'surface' : 'background'} header={header}>
      <FlashList
        {...pullToRefresh}
        contentContainerStyle={isViewEmpty ? styles.emptyContent : styles.content}
        data={shownTickets}
        key={view}
        keyExtractor={(ticket) => ticket.bookingId}
        ListEmptyComponent={isViewEmpty ? renderPlaceholder() : null}
        ListFooterComponent={<RestoreButton small variant="text" />}
        ListHeaderComponent={
          <>
            {shownEntries.map((entry) => (
              <WaitlistCard entry={entry} key={entry.id} now={now} />
            ))}
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <TicketRow now={now} ticket={item} />}
        testID="ticket-list"
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  emptyContent: { flexGrow: 1, paddingBottom: spacing.md },
})
