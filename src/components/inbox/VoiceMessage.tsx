import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { MessageResponse } from '../../api/generated'
import { formatDuration } from '../../global/chat'
import { fonts, separator, spacing } from '../../global/theme'
import usePlayback from '../../hooks/inbox/usePlayback'
import Text from '../Text'
import Touchable from '../Touchable'
import Bubble, { BUBBLE_WIDTH } from './Bubble'
import PlaybackIcon from './PlaybackIcon'
import PlaybackProgress from './PlaybackProgress'

type Props = { message: MessageResponse; time: string }

export default function VoiceMessage({ message, time }: Props): ReactElement {
  const { t } = useTranslation('inbox')
  const { action, positionSec, status, toggle } = usePlayback(message)
  const durationSec = message.durationSec ?? 0
  const isPending = message.transcriptState === 'pending'
  return (
    <Bubble caption={time} from={message.from} style={styles.bubble}>
      <View style={styles.controls}>
        <Touchable aria-label={t(`voice.${action}`)} onPress={toggle}>
          <PlaybackIcon status={status} />
        </Touchable>
        {status === 'failed' ? (
          <Text color="danger" role="alert" style={styles.fill} variant="captionMedium">
            {t('media.failed')}
          </Text>
        ) : (
          <>
            <PlaybackProgress
              color="primary"
              durationSec={durationSec}
              positionSec={positionSec}
              style={styles.fill}
            />
            <Text color="textSecondary" style={styles.duration} variant="caption">
              {formatDuration(status ? positionSec : durationSec)}
            </Text>
          </>
        )}
      </View>
      <Text
        color="textSecondary"
        selectable
        style={message.transcript === null && styles.placeholder}
        variant="small">
        {message.transcript ?? t(isPending ? 'voice.transcribing' : 'voice.noTranscript')}
      </Text>
    </Bubble>
  )
}

const styles = StyleSheet.create({
  bubble: { width: BUBBLE_WIDTH },
  controls: {
    ...separator,
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingBottom: spacing.sm + 2,
  },
  duration: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
  placeholder: { fontFamily: fonts.italic },
})
