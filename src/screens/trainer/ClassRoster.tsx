import ScanLine from 'lucide-react-native/icons/scan-line'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Banner from '../../components/Banner'
import Button from '../../components/Button'
import Header from '../../components/Header'
import Screen from '../../components/Screen'
import Text from '../../components/Text'
import BookingSheet from '../../components/trainer/BookingSheet'
import ClientList from '../../components/trainer/ClientList'
import MissingClass from '../../components/trainer/MissingClass'
import RejectionAlert from '../../components/trainer/RejectionAlert'
import SyncBanner from '../../components/trainer/SyncBanner'
import { formatDay, formatTimeRange } from '../../global/dates'
import { countCheckedIn } from '../../global/roster'
import { describeCount } from '../../global/rosterText'
import { joinParts } from '../../global/text'
import { COMPACT_FONT_SCALE, spacing } from '../../global/theme'
import useNow from '../../hooks/useNow'
import { useAppSelector } from '../../redux/hooks'
import { selectClass } from '../../redux/trainer/selectors'
import type { TrainerScreenProps } from '../../TrainerRoutes'

type Props = TrainerScreenProps<'ClassRoster'>

export default function ClassRoster({ navigation, route }: Props): ReactElement {
  const { sessionId } = route.params
  const { t } = useTranslation('trainer')
  const now = useNow()
  const rosterClass = useAppSelector((state) => selectClass(state, sessionId))
  const [selectedId, setSelectedId] = useState<string>()

  if (!rosterClass) {
    return <MissingClass />
  }

  const { bookedCount, bookings, startsAt, status, studio, title } = rosterClass
  const day = formatDay(startsAt, studio.timezone, now)
  const selectedBooking = bookings.find(({ id }) => id === selectedId)
  const openScanner = (): void => navigation.navigate('Scanner', { sessionId })
  return (
    <Screen
      footer={
        status === 'scheduled' && (
          <Button icon={ScanLine} label={t('roster.scan')} onPress={openScanner} />
        )
      }
      header={
        <>
          <Header title={title}>
            <View style={styles.summary}>
              <Text
                color="onPrimarySecondary"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.time}
                variant="small">
                {joinParts(`${day}, ${formatTimeRange(rosterClass, studio.timezone)}`, studio.name)}
              </Text>
              <Text
                aria-label={describeCount(rosterClass)}
                color="onPrimary"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                role="status"
                variant="title">
                {`${countCheckedIn(rosterClass)}/${bookedCount}`}
              </Text>
            </View>
          </Header>
          {status === 'cancelled' && <Banner message={t('roster.classCancelled')} tone="danger" />}
          <RejectionAlert />
          <SyncBanner />
        </>
      }>
      <ClientList onSelectBooking={setSelectedId} rosterClass={rosterClass} />
      {selectedBooking && (
        <BookingSheet
          booking={selectedBooking}
          onClose={() => setSelectedId(undefined)}
          rosterClass={rosterClass}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, marginTop: -spacing.xs },
  time: { flex: 1 },
})
