import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, ScrollView, StyleSheet } from 'react-native'
import type { StudioResponse } from '../../api/generated'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import ErrorState from '../../components/ErrorState'
import Header from '../../components/Header'
import InboxMenu from '../../components/inbox/InboxMenu'
import ThreadRow from '../../components/inbox/ThreadRow'
import Screen from '../../components/Screen'
import Skeleton from '../../components/Skeleton'
import StaleDataBanner from '../../components/StaleDataBanner'
import { getTimestamp } from '../../global/dates'
import useInboxStatus from '../../hooks/inbox/useInboxStatus'
import useAppNavigation from '../../hooks/useAppNavigation'
import useNow from '../../hooks/useNow'
import usePullToRefresh from '../../hooks/usePullToRefresh'
import { useAppSelector } from '../../redux/hooks'
import { selectOutbox, selectThreads } from '../../redux/inbox'
import { selectStudios } from '../../redux/schedule'

export default function Inbox(): ReactElement {
  const { t } = useTranslation(['inbox', 'common'])
  const navigation = useAppNavigation()
  const now = useNow()
  const { error, refresh } = useInboxStatus()
  const refreshProps = usePullToRefresh(refresh)
  const studios = useAppSelector(selectStudios)
  const threads = useAppSelector(selectThreads)
  const hasOutgoingMessages = useAppSelector((state) => selectOutbox(state).length > 0)
  const hasData = threads !== null && (studios.length > 0 || !error)

  function getLastMessageTime(studio: StudioResponse): number {
    const thread = threads?.find(({ studioId }) => studioId === studio.id)
    return getTimestamp(thread?.lastMessage?.sentAt ?? 0)
  }

  function renderContent(): ReactNode {
    if (!hasData) {
      return error ? (
        <ErrorState error={error} onRetry={() => void refresh()} />
      ) : (
        <Skeleton hasAvatar rowCount={2} />
      )
    }
    if (!hasOutgoingMessages && !studios.some((studio) => getLastMessageTime(studio) > 0)) {
      return (
        <EmptyState icon={MessageCircle} message={t('empty.message')} title={t('empty.title')}>
          {studios.map(({ id, name }) => (
            <Button
              key={id}
              label={t('empty.action', { studio: name })}
              onPress={() => navigation.navigate('Chat', { studioId: id })}
              style={styles.emptyAction}
            />
          ))}
        </EmptyState>
      )
    }
    return [...studios]
      .sort((a, b) => getLastMessageTime(b) - getLastMessageTime(a))
      .map((studio) => (
        <ThreadRow
          key={studio.id}
          now={now}
          onPress={() => navigation.navigate('Chat', { studioId: studio.id })}
          studio={studio}
        />
      ))
  }

  return (
    <Screen
      header={
        <>
          <Header
            actions={<InboxMenu studios={studios} />}
            leading="logo"
            title={t('common:tabs.Inbox')}
          />
          {hasData && (
            <StaleDataBanner
              failureMessage={t('syncFailed')}
              hasRefreshFailed={Boolean(error)}
              offlineMessage={t('offline')}
              onRetry={() => void refresh()}
            />
          )}
        </>
      }>
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}>
        {renderContent()}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  emptyAction: { alignSelf: 'stretch' },
})
