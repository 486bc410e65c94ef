import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import DetailsForm from '../components/booking/DetailsForm'
import SessionLoader from '../components/booking/SessionLoader'
import type { RootScreenProps } from '../global/navigation'

export default function Details({ route: { params } }: RootScreenProps<'Details'>): ReactElement {
  const { t } = useTranslation('booking')
  return (
    <SessionLoader sessionId={params.sessionId} title={t('detailsTitle')}>
      {(loaded) => <DetailsForm {...loaded} params={params} />}
    </SessionLoader>
  )
}
