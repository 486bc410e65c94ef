import { type ReactElement, use, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import type { MessageResponse } from '../../api/generated'
import { formatDuration } from '../../global/chat'
import { colors, COMPACT_FONT_SCALE, radius, spacing } from '../../global/theme'
import usePlayback, { PlaybackContext } from '../../hooks/inbox/usePlayback'
import ArcMotif from '../ArcMotif'
import Tag from '../Tag'
import Text from '../Text'
import Touchable from '../Touchable'
import { BUBBLE_WIDTH } from './Bubble'
import PlaybackIcon from './PlaybackIcon'
import PlaybackPlayer from './PlaybackPlayer'
import PlaybackProgress from './PlaybackProgress'

const MIN_ASPECT_RATIO = 9 / 16
const MAX_ASPECT_RATIO = 16 / 9
const PORTRAIT_WIDTH = '58%'

type Props = { message: MessageResponse; time: string }

export default function VideoMessage({ message, time }: Props): ReactElement {
  const { t } = useTranslation('inbox')
  const { action, positionSec, status, toggle } = usePlayback(message)
  const [, sendEvent] = use(PlaybackContext)
  const durationSec = message.durationSec ?? 0
  const naturalRatio = (message.width ?? 16) / (message.height ?? 9)
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, naturalRatio))

  // The player is part of the row, so the video ends when the list recycles it.
  useEffect(
    () => () => sendEvent({ messageId: message.id, type: 'ended' }),
    [message.id, sendEvent],
  )

  return (
    <View style={[styles.frame, { aspectRatio }, aspectRatio < 1 && styles.portrait]}>
      <ArcMotif size={240} style={styles.motif} />
      {message.posterUrl && status !== 'failed' ? (
        <Image aria-hidden source={{ uri: message.posterUrl }} style={StyleSheet.absoluteFill} />
      ) : null}
      {status && <PlaybackPlayer />}
      <View style={styles.captions}>
        <Tag label={formatDuration(status && status !== 'failed' ? positionSec : durationSec)} />
        <Text
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.time}
          variant="micro">
          {time}
        </Text>
      </View>
      <Touchable aria-label={t(`video.${action}`)} onPress={toggle} style={styles.control}>
        {status !== 'playing' && <PlaybackIcon inverse status={status} />}
        {status === 'failed' && (
          <Text
            align="center"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.failure}
            variant="captionMedium">
            {t('media.failed')}
          </Text>
        )}
      </Touchable>
      {(status === 'playing' || status === 'paused') && (
        <PlaybackProgress
          color="accent"
          durationSec={durationSec}
          positionSec={positionSec}
          style={styles.progress}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  captions: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm + 2,
  },
  control: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  failure: { marginBottom: spacing.lg, paddingHorizontal: spacing.md },
  frame: {
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radius.control,
    borderRadius: radius.ticket,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    width: BUBBLE_WIDTH,
  },
  motif: { bottom: -130, right: -70 },
  portrait: { width: PORTRAIT_WIDTH },
  progress: { borderRadius: 0, bottom: 0, left: 0, position: 'absolute', right: 0 },
  time: {
    backgroundColor: colors.scrim,
    borderRadius: radius.control,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 3,
  },
})
