import { FlashList } from '@shopify/flash-list'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { type StudioResponse, useListSessionsQuery } from '../../api/generated'
import { addDays, type CalendarDate, getCalendarDate } from '../../global/dates'
import { getAvailability } from '../../global/sessions'
import useIsNarrow from '../../hooks/useIsNarrow'
import useNow from '../../hooks/useNow'
import usePullToRefresh from '../../hooks/usePullToRefresh'
import useSchedulePrefetch from '../../hooks/useSchedulePrefetch'
import { useAppSelector } from '../../redux/hooks'
import { selectDay } from '../../redux/schedule'
import Button from '../Button'
import EmptyState from '../EmptyState'
import ErrorState from '../ErrorState'
import Skeleton from '../Skeleton'
import DateStrip from './DateStrip'
import DayHeading from './DayHeading'
import SessionRow from './SessionRow'
import StaleScheduleBanner from './StaleScheduleBanner'

type Props = {
  /** Space under the last row, where no tab bar covers the home indicator. */
  bottomInset?: number
  initialDate?: CalendarDate
  onSelectSession: (sessionId: string) => void
  studio: StudioResponse
}

/** The date strip and one day's classes. It shows the stored day and refreshes it behind. */
export default function StudioSchedule(props: Props): ReactElement {
  const { bottomInset = 0, initialDate, onSelectSession, studio } = props
  const { t } = useTranslation('schedule')
  const now = useNow()
  const isNarrow = useIsNarrow()
  const [chosenDate, setChosenDate] = useState(initialDate)
  const [isFreeOnly, setIsFreeOnly] = useState(false)

  const { id: studioId, timezone } = studio
  const today = getCalendarDate(now, timezone)
  const date = chosenDate !== undefined && chosenDate > today ? chosenDate : today
  const query = useListSessionsQuery({ date, studioId }, { refetchOnMountOrArgChange: true })
  const day = useAppSelector((state) => selectDay(state, studioId, date))
  const pullToRefresh = usePullToRefresh(query.refetch)
  useSchedulePrefetch(date)

  const sessions = day?.sessions.filter(
    (session) => !isFreeOnly || getAvailability(session, now) === 'open',
  )
  const retry = (): void => void query.refetch()

  function renderPlaceholder(): ReactElement {
    if (!day) {
      return <ErrorState error={query.error} onRetry={retry} />
    }
    const reason = day.sessions.length === 0 ? 'noClasses' : 'noFreeClasses'
    return (
      <EmptyState icon={CalendarOff} message={t(`${reason}.message`)} title={t(`${reason}.title`)}>
        <Button label={t('nextDay')} onPress={() => setChosenDate(addDays(date, 1))} />
      </EmptyState>
    )
  }

  return (
    <>
      {day && (
        <StaleScheduleBanner
          fetchedAt={day.fetchedAt}
          hasRefreshFailed={query.isError}
          now={now}
          onRetry={retry}
          timezone={timezone}
        />
      )}
      <DayHeading
        date={date}
        isFreeOnly={isFreeOnly}
        onFreeOnlyChange={setIsFreeOnly}
        timezone={timezone}
        today={today}
      />
      <DateStrip onSelect={setChosenDate} selectedDate={date} today={today} />
      {!day && query.isFetching ? (
        <Skeleton hasAvatar={!isNarrow} />
      ) : (
        <FlashList
          {...pullToRefresh}
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
          data={sessions}
          // Each day starts at the top.
          key={`${studioId}/${date}`}
          keyExtractor={(session) => session.id}
          ListEmptyComponent={renderPlaceholder()}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <SessionRow
              now={now}
              onPress={() => onSelectSession(item.id)}
              session={item}
              timezone={timezone}
            />
          )}
          testID="schedule-list"
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
})
