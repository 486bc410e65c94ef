import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import type { ChatRow } from '../../global/chat'
import { colors, spacing } from '../../global/theme'
import type { EarlierStatus } from '../../hooks/inbox/useChatHistory'
import useNow from '../../hooks/useNow'
import Banner from '../Banner'
import ChatListRow from './ChatListRow'
import PlaybackProvider from './PlaybackProvider'

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_THRESHOLD = 120

type Props = {
  earlierStatus: EarlierStatus
  onLoadEarlier: () => void
  rows: ChatRow[]
  timezone: string
}

/** Inverted, so that the latest message stays in view when the keyboard opens. */
export default function ChatList(props: Props): ReactElement {
  const { earlierStatus, onLoadEarlier, rows, timezone } = props
  const { t } = useTranslation(['inbox', 'common'])
  const now = useNow()
  const listRef = useRef<FlashListRef<ChatRow>>(null)
  const offsetRef = useRef(0)
  const latestKey = rows[0]?.key
  const isLatestOutgoing = rows[0]?.type === 'outgoing'

  useEffect(() => {
    if (isLatestOutgoing || offsetRef.current < FOLLOW_THRESHOLD) {
      listRef.current?.scrollToOffset({ animated: false, offset: 0 })
    }
  }, [isLatestOutgoing, latestKey])

  const earlierState = (
    <View style={styles.row}>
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
        data={rows}
        getItemType={(row) => (row.type === 'message' ? row.message.kind : row.type)}
        inverted
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(row) => row.key}
        ListFooterComponent={earlierState}
        onEndReached={onLoadEarlier}
        onScroll={(event) => {
          offsetRef.current = event.nativeEvent.contentOffset.y
        }}
        ref={listRef}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ChatListRow now={now} row={item} timezone={timezone} />
          </View>
        )}
        tabIndex={0}
      />
    </PlaybackProvider>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs + 2 },
})
