import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import type { ChatRow } from '../../global/chat'
import { colors, spacing } from '../../global/theme'
import type { EarlierStatus } from '../../hooks/inbox/useChatHistory'
import useNow from '../../hooks/useNow'
import Banner from '../Banner'
import ChatListRow from './ChatListRow'
import PlaybackProvider from './PlaybackProvider'

const CHAT_POSITION = {
  animateAutoScrollToBottom: false,
  // Within this fraction of a screen from the end, the list follows new messages and the keyboard.
  autoscrollToBottomThreshold: 0.2,
  startRenderingFromBottom: true,
}

type Props = {
  earlierStatus: EarlierStatus
  onLoadEarlier: () => void
  rows: ChatRow[]
  timezone: string
}

export default function ChatList(props: Props): ReactElement {
  const { earlierStatus, onLoadEarlier, rows, timezone } = props
  const { t } = useTranslation(['inbox', 'common'])
  const now = useNow()
  const listRef = useRef<FlashListRef<ChatRow>>(null)
  const latestRow = rows.at(-1)
  const outgoingKey = latestRow?.type === 'outgoing' ? latestRow.key : undefined
  // An earlier page can replace the first heading, and FlashList anchors its position to a row.
  const hasEarlier = earlierStatus !== 'complete'
  const shownRows = useMemo(() => (hasEarlier ? rows.slice(1) : rows), [hasEarlier, rows])

  useEffect(() => {
    if (outgoingKey !== undefined) {
      listRef.current?.scrollToEnd({ animated: false })
    }
  }, [outgoingKey])

  const earlierState = (
    <View style={[styles.row, styles.earlierState]}>
      {earlierStatus === 'loading' && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
      )}
      {earlierStatus === 'failed' && (
        <Banner
          action={{ label: t('common:actions.retry'), onPress: onLoadEarlier }}
          inset
          message={t('chat.earlierFailed')}
        />
      )}
    </View>
  )

  return (
    <PlaybackProvider>
      <FlashList
        contentContainerStyle={styles.content}
        data={shownRows}
        getItemType={(row) => (row.type === 'message' ? row.message.kind : row.type)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(row) => row.key}
        ListHeaderComponent={earlierState}
        maintainVisibleContentPosition={CHAT_POSITION}
        onStartReached={onLoadEarlier}
        ref={listRef}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ChatListRow now={now} row={item} timezone={timezone} />
          </View>
        )}
        tabIndex={0}
        testID="chat-list"
      />
    </PlaybackProvider>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  earlierState: { justifyContent: 'center', minHeight: 44 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs + 2 },
})
