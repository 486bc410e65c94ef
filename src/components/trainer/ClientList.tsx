import { FlashList } from '@shopify/flash-list'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { RosterWaitlistEntry } from '../../api/generated'
import type { LocalBooking, LocalClass } from '../../global/roster'
import { spacing } from '../../global/theme'
import useRosterQuery from '../../hooks/trainer/useRosterQuery'
import usePullToRefresh from '../../hooks/usePullToRefresh'
import EmptyState from '../EmptyState'
import SectionHeading from '../SectionHeading'
import Text from '../Text'
import BookingFacts from './BookingFacts'
import ClientRow from './ClientRow'
import WaitlistRow from './WaitlistRow'

type Item =
  | { booking: LocalBooking; id: string; type: 'booking' }
  | { entry: RosterWaitlistEntry; id: string; position: number; type: 'waitlist' }
  | { id: 'cancelledSection' | 'waitlist'; type: 'heading' }
  | { id: 'hint'; type: 'hint' }

type Props = { onSelectBooking: (bookingId: string) => void; rosterClass: LocalClass }

function buildItems({ bookings, waitlist }: LocalClass): Item[] {
  const toItem = (booking: LocalBooking): Item => ({ booking, id: booking.id, type: 'booking' })
  const active = bookings.filter(({ status }) => status !== 'cancelled').map(toItem)
  const cancelled = bookings.filter(({ status }) => status === 'cancelled').map(toItem)
  const items = [...active]
  if (active.length > 0) {
    items.push({ id: 'hint', type: 'hint' })
  }
  if (waitlist.length > 0) {
    items.push({ id: 'waitlist', type: 'heading' })
    waitlist.forEach((entry, index) => {
      items.push({ entry, id: entry.id, position: index + 1, type: 'waitlist' })
    })
  }
  if (cancelled.length > 0) {
    items.push({ id: 'cancelledSection', type: 'heading' }, ...cancelled)
  }
  return items
}

/** A class's bookings, then its waitlist, then its cancelled bookings. */
export default function ClientList({ onSelectBooking, rosterClass }: Props): ReactElement {
  const { t } = useTranslation('trainer')
  const { bottom } = useSafeAreaInsets()
  const pullToRefresh = usePullToRefresh(useRosterQuery().refetch)

  function renderItem({ item }: { item: Item }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={t(`roster.${item.id}`)} />
      case 'hint':
        return (
          <Text align="center" color="textSecondary" style={styles.hint} variant="caption">
            {t('roster.hint')}
          </Text>
        )
      case 'waitlist':
        return (
          <WaitlistRow
            entry={item.entry}
            position={item.position}
            timezone={rosterClass.studio.timezone}
          />
        )
      case 'booking': {
        const { booking } = item
        const onPress =
          booking.status === 'cancelled' ? undefined : () => onSelectBooking(booking.id)
        return (
          <ClientRow name={booking.name} onPress={onPress} phone={booking.phone}>
            <BookingFacts booking={booking} rosterClass={rosterClass} />
          </ClientRow>
        )
      }
    }
  }

  return (
    <FlashList
      {...pullToRefresh}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      data={buildItems(rosterClass)}
      getItemType={(item) => item.type}
      keyExtractor={(item) => item.id}
      ListEmptyComponent={
        <EmptyState
          icon={Users}
          message={t(`roster.empty.${rosterClass.status}.message`)}
          title={t(`roster.empty.${rosterClass.status}.title`)}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={renderItem}
      testID="client-list"
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hint: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
})
