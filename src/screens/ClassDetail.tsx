import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ClassOptions from '../components/booking/ClassOptions'
import SessionLoader from '../components/booking/SessionLoader'
import type { RootScreenProps } from '../global/navigation'

export default function ClassDetail({ route }: RootScreenProps<'ClassDetail'>): ReactElement {
  const { t } = useTranslation('booking')
  const { params } = route
  const title = t(params.bookingId === undefined ? 'classTitle' : 'change.title')
  return (
    <SessionLoader sessionId={params.sessionId} title={title}>
      {(loaded) => <ClassOptions {...loaded} params={params} title={title} />}
    </SessionLoader>
  )
}
