import { type ReactElement, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native'
import type { ChatRow } from '../../global/chat'
import { colors, spacing } from '../../global/theme'
import type { EarlierStatus } from '../../hooks/inbox/useChatHistory'
import useNow from '../../hooks/useNow'
import Banner from '../Banner'
import ChatListRow from './ChatListRow'
import PlaybackProvider from './PlaybackProvider'

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_THRESHOLD = 120
const KEEP_POSITION = { autoscrollToTopThreshold: FOLLOW_THRESHOLD, minIndexForVisible: 0 }

type Props = {
  earlierStatus: EarlierStatus
  onLoadEarlier: () => void
  rows: ChatRow[]
  timezone: string
}

/**
 * Inverted, so that the latest message stays in view when the keyboard opens. It is a FlatList
 * because FlashList 2.3 mismeasures an inverted list in a browser, where the acceptance tests run.
 */
export default function ChatList(props: Props): ReactElement {
  const { earlierStatus, onLoadEarlier, rows, timezone } = props
  const { t } = useTranslation(['inbox', 'common'])
  const now = useNow()
  const listRef = useRef<FlatList<ChatRow>>(null)
  const latestKey = rows[0]?.key
  const isLatestOutgoing = rows[0]?.type === 'outgoing'

  useEffect(() => {
    if (isLatestOutgoing) {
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
      <FlatList
        contentContainerStyle={styles.content}
        data={rows}
        initialNumToRender={12}
        inverted
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(row) => row.key}
        ListFooterComponent={earlierState}
        maintainVisibleContentPosition={KEEP_POSITION}
        onEndReached={earlierStatus === 'failed' ? undefined : onLoadEarlier}
        ref={listRef}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ChatListRow now={now} row={item} timezone={timezone} />
          </View>
        )}
        tabIndex={0}
        windowSize={3}
      />
    </PlaybackProvider>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs + 2 },
})
