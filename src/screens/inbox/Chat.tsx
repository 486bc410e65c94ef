import MessageCircle from 'lucide-react-native/icons/message-circle'
import { type ReactElement, type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/EmptyState'
import ErrorState from '../../components/ErrorState'
import Header from '../../components/Header'
import ChatList from '../../components/inbox/ChatList'
import ChatSkeleton from '../../components/inbox/ChatSkeleton'
import Composer from '../../components/inbox/Composer'
import InboxMenu from '../../components/inbox/InboxMenu'
import Screen from '../../components/Screen'
import StaleDataBanner from '../../components/StaleDataBanner'
import { buildChatRows } from '../../global/chat'
import type { RootScreenProps } from '../../global/navigation'
import { formatStudioName } from '../../global/sessions'
import useChatHistory from '../../hooks/inbox/useChatHistory'
import useInboxStatus from '../../hooks/inbox/useInboxStatus'
import useReadReceipt from '../../hooks/inbox/useReadReceipt'
import { useAppSelector } from '../../redux/hooks'
import { selectOutbox, selectThread, selectThreads } from '../../redux/inbox'
import { selectStudio } from '../../redux/schedule'

/** For a thread whose studio is not listed: it has closed, or the studios have not loaded. */
const FALLBACK_TIMEZONE = 'Asia/Jakarta'

export default function Chat({ route }: RootScreenProps<'Chat'>): ReactElement {
  const { studioId } = route.params
  const { t } = useTranslation(['inbox', 'common'])
  const studio = useAppSelector((state) => selectStudio(state, studioId))
  const thread = useAppSelector((state) => selectThread(state, studioId))
  const areThreadsKnown = useAppSelector((state) => selectThreads(state) !== null)
  const outbox = useAppSelector(selectOutbox)
  const { error: inboxError, refresh } = useInboxStatus()
  const { earlierStatus, loadEarlier, messages, ...history } = useChatHistory(thread?.id)
  useReadReceipt(thread, messages?.[0]?.id)

  const timezone = studio?.timezone ?? FALLBACK_TIMEZONE
  const rows = useMemo(() => {
    const outgoingMessages = outbox.filter((message) => message.studioId === studioId)
    return buildChatRows(messages ?? [], outgoingMessages, timezone)
  }, [messages, outbox, studioId, timezone])
  const error = history.error ?? inboxError
  const hasData = rows.length > 0 || (areThreadsKnown && !thread?.lastMessage)

  function renderContent(): ReactNode {
    if (!hasData) {
      return error ? <ErrorState error={error} onRetry={() => void refresh()} /> : <ChatSkeleton />
    }
    if (rows.length === 0) {
      return <EmptyState icon={MessageCircle} message={t('chat.empty')} title={t('empty.title')} />
    }
    return (
      <ChatList
        earlierStatus={earlierStatus}
        key={studioId}
        onLoadEarlier={loadEarlier}
        rows={rows}
        timezone={timezone}
      />
    )
  }

  return (
    <Screen
      background="background"
      footer={<Composer studioId={studioId} />}
      header={
        <>
          <Header
            actions={<InboxMenu studios={studio ? [studio] : []} />}
            title={studio ? formatStudioName(studio) : t('common:appName')}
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
      }
      scroll={rows.length === 0}>
      {renderContent()}
    </Screen>
  )
}
