import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { CreditEntryResponse } from '../../api/generated'
import { CARD_TIMEZONE, formatLastDay } from '../../global/cards'
import { formatDay, formatDayAndTime } from '../../global/dates'
import { joinParts } from '../../global/text'
import { colors, spacing } from '../../global/theme'
import Text from '../Text'

type Props = { entry: CreditEntryResponse; now: number }

export default function CreditEntryRow({ entry, now }: Props): ReactElement {
  const { createdAt, creditChange, newExpiresAt, reason, session } = entry
  const { t } = useTranslation('cards')
  return (
    <View accessible style={styles.row}>
      <View style={styles.description}>
        <Text variant="smallMedium">{t(`history.reasons.${reason}`)}</Text>
        {session && (
          <Text variant="caption">
            {joinParts(session.title, formatDayAndTime(session.startsAt, session.timezone, now))}
          </Text>
        )}
        {newExpiresAt && (
          <Text variant="caption">
            {t('history.expiryChange', { date: formatLastDay(newExpiresAt) })}
          </Text>
        )}
        <Text color="textSecondary" variant="caption">
          {formatDay(createdAt, session?.timezone ?? CARD_TIMEZONE, now)}
        </Text>
      </View>
      {creditChange !== 0 && (
        <Text color={creditChange > 0 ? 'success' : 'primary'} variant="title">
          {`${creditChange > 0 ? '+' : '−'}${Math.abs(creditChange)}`}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  description: { flex: 1 },
  row: {
    alignItems: 'center',
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
})
