import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ClassSessionResponse } from '../../api/generated'
import { formatTimeRange } from '../../global/dates'
import { formatMoney } from '../../global/money'
import { getAvailability, getFirstName, isClosed } from '../../global/sessions'
import { joinParts } from '../../global/text'
import { colors, listRow, spacing } from '../../global/theme'
import useIsLargeText from '../../hooks/useIsLargeText'
import useIsNarrow from '../../hooks/useIsNarrow'
import Avatar from '../Avatar'
import RowContent from '../RowContent'
import Text from '../Text'
import Touchable from '../Touchable'
import AvailabilityTag from './AvailabilityTag'

type Props = { now: number; onPress: () => void; session: ClassSessionResponse; timezone: string }

export default function SessionRow({ now, onPress, session, timezone }: Props): ReactElement {
  const { t } = useTranslation(['schedule', 'common'])
  const isNarrow = useIsNarrow()
  const isLargeText = useIsLargeText()
  const isDimmed = isClosed(getAvailability(session, now))
  // A dimmed row changes color, because lowering its opacity would break AA contrast.
  const color = isDimmed ? 'textSecondary' : 'primary'
  return (
    <Touchable onPress={onPress} style={[styles.row, isDimmed && styles.dimmed]}>
      {!isNarrow && <Avatar muted={isDimmed} name={session.trainerName} />}
      <RowContent>
        <Text color={color} variant="smallMedium">
          {formatTimeRange(session, timezone)}
        </Text>
        <Text color={color} variant="title">
          {session.title}
        </Text>
        <Text color="textSecondary" variant="caption">
          {joinParts(
            t(`common:classTypes.${session.type}`),
            getFirstName(session.trainerName),
            t('duration', { minutes: session.durationMin }),
          )}
        </Text>
      </RowContent>
      <View style={isLargeText ? styles.wideAvailability : styles.availability}>
        <AvailabilityTag now={now} session={session} />
        <Text align="right" color={color} variant="smallMedium">
          {formatMoney(session.price)}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  dimmed: { backgroundColor: colors.background },
  availability: { alignItems: 'flex-end', gap: spacing.sm, maxWidth: '50%' },
  row: { ...listRow, paddingVertical: 14 },
  wideAvailability: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
})
