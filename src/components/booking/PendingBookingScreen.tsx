import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useIsOnline from '../../hooks/useIsOnline'
import {
  type PendingBooking,
  retryPendingBooking,
  selectIsBookingSending,
} from '../../redux/booking'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import Banner from '../Banner'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Header from '../Header'
import OfflineBanner from '../OfflineBanner'
import Screen from '../Screen'

type Props = { error?: string; pending: PendingBooking }

/** Replaces the Details form until an earlier booking request has its answer. */
export default function PendingBookingScreen({ error, pending }: Props): ReactElement {
  const { t } = useTranslation(['booking', 'common'])
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const isSending = useAppSelector(selectIsBookingSending)
  const header = (
    <>
      <Header title={t('detailsTitle')} />
      <OfflineBanner message={t('offline')} />
      {error !== undefined && <Banner message={error} tone="danger" />}
    </>
  )
  const footer = (
    <Button
      busy={isSending}
      disabled={!isOnline}
      label={t('common:actions.retry')}
      onPress={() => void dispatch(retryPendingBooking())}
    />
  )
  return (
    <Screen footer={footer} header={header} scroll>
      <EmptyState
        icon={Hourglass}
        message={t('pending.message', { title: pending.classTitle })}
        title={t('pending.title')}
      />
    </Screen>
  )
}
