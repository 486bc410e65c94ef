import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ChatRow } from '../../global/chat'
import { formatDay, formatTime } from '../../global/dates'
import { spacing } from '../../global/theme'
import Text from '../Text'
import OutgoingTextMessage from './OutgoingTextMessage'
import TextMessage from './TextMessage'
import VideoMessage from './VideoMessage'
import VoiceMessage from './VoiceMessage'

type Props = { now: number; row: ChatRow; timezone: string }

export default function ChatListRow({ now, row, timezone }: Props): ReactElement {
  const time = formatTime(row.time, timezone)
  if (row.type === 'day') {
    return (
      <Text align="center" color="textSecondary" role="heading" style={styles.day} variant="label">
        {formatDay(row.time, timezone, now)}
      </Text>
    )
  }
  if (row.type === 'outgoing') {
    return <OutgoingTextMessage message={row.message} time={time} />
  }
  switch (row.message.kind) {
    case 'text':
      return <TextMessage caption={time} from={row.message.from} text={row.message.text ?? ''} />
    case 'video':
      return <VideoMessage message={row.message} time={time} />
    case 'voice':
      return <VoiceMessage message={row.message} time={time} />
  }
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.sm },
})
