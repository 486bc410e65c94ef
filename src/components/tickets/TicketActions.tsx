import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../global/theme'
import { isTicketEditable, isTicketValid, type LocalTicket } from '../../global/tickets'
import useCall from '../../hooks/useCall'
import useIsOnline from '../../hooks/useIsOnline'
import useTicketActions from '../../hooks/useTicketActions'
import Button from '../Button'
import NotificationHint from '../push/NotificationHint'
import RestoreButton from '../restore/RestoreButton'
import Text from '../Text'
import BookAgainButton from './BookAgainButton'
import CancelBookingSheet from './CancelBookingSheet'
import ChangeBookingSheet from './ChangeBookingSheet'

type Props = { now: number; ticket: LocalTicket }

export default function TicketActions({ now, ticket }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const isOnline = useIsOnline()
  const call = useCall()
  const { addToCalendar, openDirections } = useTicketActions(ticket)
  const [openSheet, setOpenSheet] = useState<'cancel' | 'change'>()
  const closeSheet = (): void => setOpenSheet(undefined)
  const isEditable = isTicketEditable(ticket, now)

  function renderMainAction(): ReactElement {
    if (ticket.status === 'moved') {
      return <RestoreButton variant="inverse" />
    }
    if (!isTicketValid(ticket, now)) {
      return <BookAgainButton ticket={ticket} />
    }
    return (
      <Button
        icon={CalendarPlus}
        label={t('calendar.action')}
        onPress={addToCalendar}
        variant="inverse"
      />
    )
  }

  const halfWidthProps = { small: true, style: styles.halfWidth } as const
  return (
    <View style={styles.actions}>
      {isEditable && <NotificationHint />}
      {renderMainAction()}
      <View style={styles.row}>
        <Button
          {...halfWidthProps}
          icon={MapPin}
          label={t('directions')}
          onPress={openDirections}
          variant="inverseOutline"
        />
        <Button
          {...halfWidthProps}
          icon={Phone}
          label={t('call')}
          onPress={() => call(ticket.studio.phone)}
          variant="inverseOutline"
        />
      </View>
      {isEditable && (
        <View style={styles.row}>
          {(['change', 'cancel'] as const).map((sheet) => (
            <Button
              {...halfWidthProps}
              disabled={!isOnline}
              key={sheet}
              label={t(`${sheet}.action`)}
              onPress={() => setOpenSheet(sheet)}
              variant="inverseText"
            />
          ))}
        </View>
      )}
      {isEditable && !isOnline && (
        <Text align="center" color="onPrimarySecondary" variant="caption">
          {t('offlineActions')}
        </Text>
      )}
      <ChangeBookingSheet onClose={closeSheet} ticket={ticket} visible={openSheet === 'change'} />
      <CancelBookingSheet onClose={closeSheet} ticket={ticket} visible={openSheet === 'cancel'} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  halfWidth: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
