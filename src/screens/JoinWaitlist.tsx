import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import SessionLoader from '../components/booking/SessionLoader'
import WaitlistForm from '../components/waitlist/WaitlistForm'
import type { RootScreenProps } from '../global/navigation'

export default function JoinWaitlist({ route }: RootScreenProps<'JoinWaitlist'>): ReactElement {
  const { t } = useTranslation('waitlist')
  const { partySize, sessionId } = route.params
  return (
    <SessionLoader sessionId={sessionId} title={t('title')}>
      {(loaded) => <WaitlistForm {...loaded} partySize={partySize} />}
    </SessionLoader>
  )
}
