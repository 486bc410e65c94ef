import Banknote from 'lucide-react-native/icons/banknote'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getCheckInWindow, type Ticket } from '../../global/roster'
import { describeWindow } from '../../global/rosterText'
import useCheckIn from '../../hooks/trainer/useCheckIn'
import useIsOnline from '../../hooks/useIsOnline'
import useNow from '../../hooks/useNow'
import { useAppDispatch } from '../../redux/hooks'
import { undoCheckIn } from '../../redux/trainer/checkIn'
import Banner from '../Banner'
import Button from '../Button'
import Text from '../Text'

type Props = Ticket & { onDone: () => void; onRecordPayment: () => void }

export default function BookingActions(props: Props): ReactElement {
  const { booking, onDone, onRecordPayment, rosterClass } = props
  const { t } = useTranslation(['trainer', 'common'])
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const now = useNow()
  const checkIn = useCheckIn(rosterClass)
  const [isBusy, setIsBusy] = useState(false)
  const [refusal, setRefusal] = useState<string>()
  const { amountDue, code, name, scanId, status } = booking
  const checkInWindow = getCheckInWindow(rosterClass, now)

  async function handleCheckIn(): Promise<void> {
    setIsBusy(true)
    const { result, title } = await checkIn(code)
    setIsBusy(false)
    if (result === 'checked_in') {
      onDone()
    } else {
      setRefusal(title)
    }
  }

  async function handleUndo(undoneScanId: string): Promise<void> {
    setIsBusy(true)
    await dispatch(undoCheckIn(undoneScanId, name))
    onDone()
  }

  return (
    <>
      {refusal !== undefined && <Banner inset message={refusal} tone="danger" />}
      {status === 'confirmed' && checkInWindow !== 'open' && (
        <Banner
          icon={Clock}
          inset
          message={describeWindow(rosterClass, checkInWindow, now)}
          tone="neutral"
        />
      )}
      {status === 'confirmed' && checkInWindow === 'open' && (
        <Button
          busy={isBusy}
          icon={Check}
          label={t('booking.checkIn')}
          onPress={() => void handleCheckIn()}
        />
      )}
      {amountDue > 0 && (
        <Button
          disabled={!isOnline}
          icon={Banknote}
          label={t('payment.open')}
          onPress={onRecordPayment}
          variant={status === 'checked_in' ? 'primary' : 'outline'}
        />
      )}
      {amountDue > 0 && !isOnline && (
        <Text align="center" color="textSecondary" variant="caption">
          {t('payment.offline')}
        </Text>
      )}
      {status === 'checked_in' && scanId !== null && (
        <Button
          busy={isBusy}
          icon={Undo2}
          label={t('booking.undo')}
          onPress={() => void handleUndo(scanId)}
          variant="outline"
        />
      )}
    </>
  )
}
