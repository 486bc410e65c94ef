import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Mic from 'lucide-react-native/icons/mic'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { StudioResponse } from '../../api/generated'
import { formatDuration } from '../../global/chat'
import { formatDay, formatTime, getCalendarDate } from '../../global/dates'
import { formatStudioName } from '../../global/sessions'
import { joinParts } from '../../global/text'
import { colors, listRow, radius, sizes, spacing } from '../../global/theme'
import useIsLargeText from '../../hooks/useIsLargeText'
import { useAppSelector } from '../../redux/hooks'
import { selectOutbox, selectThread } from '../../redux/inbox'
import Icon from '../Icon'
import Logo from '../Logo'
import Tag from '../Tag'
import Text from '../Text'
import Touchable from '../Touchable'

const MEDIA_ICONS = { video: Video, voice: Mic }

type Preview = { icon?: LucideIcon; text: string; time?: string }

type Props = { now: number; onPress: () => void; studio: StudioResponse }

function formatLastTime(time: string, timezone: string, now: number): string {
  const isToday = getCalendarDate(time, timezone) === getCalendarDate(now, timezone)
  return isToday ? formatTime(time, timezone) : formatDay(time, timezone, now)
}

export default function ThreadRow({ now, onPress, studio }: Props): ReactElement {
  const { t } = useTranslation('inbox')
  const isLargeText = useIsLargeText()
  const thread = useAppSelector((state) => selectThread(state, studio.id))
  const outbox = useAppSelector(selectOutbox)
  const unreadCount = thread?.unreadCount ?? 0

  function buildPreview(): Preview {
    const unsent = outbox.filter((item) => item.studioId === studio.id && !item.sentAt).at(-1)
    if (unsent) {
      const text = t('list.unsent', { text: unsent.text })
      return { icon: CircleAlert, text, time: unsent.createdAt }
    }
    if (!thread?.lastMessage) {
      return { text: t('empty.title') }
    }
    const { durationSec, from, kind, sentAt: time, text } = thread.lastMessage
    if (kind !== 'text') {
      const label = joinParts(t(`${kind}.label`), formatDuration(durationSec ?? 0))
      return { icon: MEDIA_ICONS[kind], text: label, time }
    }
    return { text: from === 'client' ? t('list.own', { text: text ?? '' }) : (text ?? ''), time }
  }

  const name = formatStudioName(studio)
  const { icon, text, time } = buildPreview()
  const timeLabel = time && formatLastTime(time, studio.timezone, now)
  const unreadLabel = unreadCount > 0 && t('list.unread', { count: unreadCount })
  const color = unreadCount > 0 ? 'primary' : 'textSecondary'
  return (
    <Touchable
      aria-label={[name, unreadLabel, text, timeLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}>
      {!isLargeText && (
        <View style={styles.avatar}>
          <Logo />
        </View>
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text numberOfLines={2} style={styles.fill} variant="title">
            {name}
          </Text>
          <Text color={unreadCount > 0 ? 'accent' : 'textSecondary'} variant="caption">
            {timeLabel}
          </Text>
        </View>
        <View style={styles.line}>
          {icon && <Icon color={color} icon={icon} size={sizes.iconSmall} />}
          <Text
            color={color}
            numberOfLines={2}
            style={styles.fill}
            variant={unreadCount > 0 ? 'smallMedium' : 'small'}>
            {text}
          </Text>
          {unreadCount > 0 && <Tag label={String(unreadCount)} tone="accent" />}
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radius.round,
    height: sizes.avatar,
    justifyContent: 'center',
    width: sizes.avatar,
  },
  fill: { flex: 1 },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.xs },
  row: listRow,
})
