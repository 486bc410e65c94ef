import { FlashList } from '@shopify/flash-list'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import ErrorState from '../../components/ErrorState'
import Header from '../../components/Header'
import LanguageAction from '../../components/LanguageAction'
import Screen from '../../components/Screen'
import SectionHeading from '../../components/SectionHeading'
import Skeleton from '../../components/Skeleton'
import Text from '../../components/Text'
import ClassRow from '../../components/trainer/ClassRow'
import RejectionAlert from '../../components/trainer/RejectionAlert'
import SignOutAction from '../../components/trainer/SignOutAction'
import SyncBanner from '../../components/trainer/SyncBanner'
import { formatDate } from '../../global/dates'
import { buildAgenda, type AgendaItem } from '../../global/rosterAgenda'
import { joinParts } from '../../global/text'
import { colors, separator, spacing } from '../../global/theme'
import useRosterQuery from '../../hooks/trainer/useRosterQuery'
import useNow from '../../hooks/useNow'
import usePullToRefresh from '../../hooks/usePullToRefresh'
import { useAppSelector } from '../../redux/hooks'
import { selectClasses } from '../../redux/trainer/selectors'
import type { TrainerScreenProps } from '../../TrainerRoutes'

export default function RosterHome({ navigation }: TrainerScreenProps<'RosterHome'>): ReactElement {
  const { t } = useTranslation(['trainer', 'common'])
  const { bottom } = useSafeAreaInsets()
  const now = useNow()
  const classes = useAppSelector(selectClasses)
  const { error, isFetching, refetch } = useRosterQuery()
  const pullToRefresh = usePullToRefresh(refetch)

  function renderItem({ item }: { item: AgendaItem }): ReactElement {
    if (item.type === 'class') {
      const openClass = (): void => navigation.navigate('ClassRoster', { sessionId: item.id })
      return <ClassRow now={now} onPress={openClass} rosterClass={item.rosterClass} />
    }
    if (item.type === 'day') {
      const date = formatDate(item.id, 'long')
      return (
        <SectionHeading title={item.isToday ? joinParts(t('common:dates.today'), date) : date} />
      )
    }
    return (
      <Text color="textSecondary" style={styles.emptyDay}>
        {t('home.noClassesToday')}
      </Text>
    )
  }

  function renderPlaceholder(): ReactElement {
    if (classes) {
      return (
        <EmptyState
          icon={CalendarOff}
          message={t('home.emptyMessage')}
          title={t('home.emptyTitle')}>
          <Button
            busy={pullToRefresh.refreshing}
            label={t('home.refresh')}
            onPress={pullToRefresh.onRefresh}
          />
        </EmptyState>
      )
    }
    const hasFailed = error !== undefined && !isFetching
    return hasFailed ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Skeleton />
  }

  const actions = (
    <>
      <LanguageAction />
      <SignOutAction />
    </>
  )
  return (
    <Screen
      background="background"
      header={
        <>
          <Header actions={actions} leading="logo" title={t('home.title')} />
          <RejectionAlert />
          <SyncBanner />
        </>
      }>
      <FlashList
        {...pullToRefresh}
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
        data={buildAgenda(classes ?? [], now)}
        getItemType={(item) => item.type}
        keyExtractor={(item) => item.id}
        ListEmptyComponent={renderPlaceholder()}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={renderItem}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  emptyDay: { ...separator, backgroundColor: colors.surface, padding: spacing.gutter },
})
