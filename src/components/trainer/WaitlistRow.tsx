import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { RosterWaitlistEntry } from '../../api/generated'
import { formatTime } from '../../global/dates'
import { joinParts } from '../../global/text'
import Tag from '../Tag'
import Text from '../Text'
import ClientRow from './ClientRow'

type Props = { entry: RosterWaitlistEntry; position: number; timezone: string }

export default function WaitlistRow({ entry, position, timezone }: Props): ReactElement {
  const { t } = useTranslation(['trainer', 'common'])
  const { name, offerExpiresAt, partySize, phone, status } = entry
  return (
    <ClientRow name={name} phone={phone}>
      <Text color="textSecondary" variant="caption">
        {joinParts(
          t('common:partyOf', { size: partySize }),
          t('roster.waitlistPosition', { position }),
        )}
      </Text>
      {status === 'offered' && offerExpiresAt && (
        <Tag
          label={t('roster.offered', { time: formatTime(offerExpiresAt, timezone) })}
          tone="warning"
        />
      )}
    </ClientRow>
  )
}
