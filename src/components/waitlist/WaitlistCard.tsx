import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useLeaveWaitlistMutation, type WaitlistEntryResponse } from '../../api/generated'
import { getBookingErrorMessage } from '../../global/bookingErrors'
import { formatDateAndTime, getTimestamp } from '../../global/dates'
import { colors, outlinedCard, spacing } from '../../global/theme'
import useAppNavigation from '../../hooks/useAppNavigation'
import useIsOnline from '../../hooks/useIsOnline'
import Button from '../Button'
import ConfirmationSheet from '../ConfirmationSheet'
import Tag from '../Tag'
import Text from '../Text'
import BookingSummary from '../tickets/BookingSummary'

type Props = {
  entry: WaitlistEntryResponse
  /** Adds the gutters, for a parent that has none. */
  inset?: boolean
  now: number
}

/** A waitlist entry: its position, or the spots that are held for it. */
export default function WaitlistCard({ entry, inset, now }: Props): ReactElement {
  const { t } = useTranslation('waitlist')
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const [isConfirming, setIsConfirming] = useState(false)
  const [leaveWaitlist, leaving] = useLeaveWaitlistMutation()

  const { offerExpiresAt, offerId, partySize, position, session, studio } = entry
  const isOffered = entry.status === 'offered' && offerId !== null && offerExpiresAt !== null
  const isHeld = isOffered && getTimestamp(offerExpiresAt) > now
  const keyPrefix = isHeld ? 'decline' : 'leave'
  const waitingLabel = isOffered ? t('offerExpired') : t('position', { position })

  function closeSheet(): void {
    setIsConfirming(false)
    leaving.reset()
  }

  return (
    <View style={[styles.card, isHeld && styles.heldCard, inset && styles.inset]}>
      <BookingSummary
        muted={!isHeld}
        now={now}
        partySize={partySize}
        session={session}
        studio={studio}>
        <Tag
          label={isHeld ? t('held', { count: partySize }) : waitingLabel}
          tone={isHeld ? 'accent' : 'warning'}
        />
      </BookingSummary>
      {isHeld && (
        <Text variant="small">
          {t('heldUntil', { time: formatDateAndTime(offerExpiresAt, studio.timezone) })}
        </Text>
      )}
      <View style={styles.actions}>
        {isHeld && (
          <Button
            disabled={!isOnline}
            label={t('accept')}
            onPress={() =>
              navigation.navigate('Details', {
                offerId,
                partySize,
                services: [],
                sessionId: session.id,
              })
            }
            small
            style={styles.action}
          />
        )}
        <Button
          disabled={!isOnline}
          label={t(`${keyPrefix}.action`)}
          onPress={() => setIsConfirming(true)}
          small
          style={styles.action}
          variant="outline"
        />
      </View>
      <ConfirmationSheet
        busy={leaving.isLoading}
        cancelLabel={t(`${keyPrefix}.keep`)}
        confirmLabel={t(`${keyPrefix}.confirm`)}
        error={leaving.error && getBookingErrorMessage(leaving.error)}
        message={t(`${keyPrefix}.message`, { title: session.title })}
        onClose={closeSheet}
        onConfirm={() => void leaveWaitlist({ id: entry.id })}
        title={t(`${keyPrefix}.title`)}
        visible={isConfirming}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { ...outlinedCard, gap: spacing.md, marginBottom: spacing.md },
  heldCard: { borderColor: colors.accent },
  inset: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
})
