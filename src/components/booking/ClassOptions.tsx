import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getSpotsLeftMessage } from '../../global/bookingErrors'
import type { RootStackParams } from '../../global/navigation'
import { calculatePrice } from '../../global/pricing'
import { getAvailability, MAX_PARTY_SIZE } from '../../global/sessions'
import useAppNavigation from '../../hooks/useAppNavigation'
import useIsOnline from '../../hooks/useIsOnline'
import useNow from '../../hooks/useNow'
import useOfferedServices from '../../hooks/useOfferedServices'
import useQuote from '../../hooks/useQuote'
import useServiceQuantities from '../../hooks/useServiceQuantities'
import { useAppSelector } from '../../redux/hooks'
import { selectTicket } from '../../redux/tickets'
import { selectWaitlistEntry } from '../../redux/waitlist'
import Banner from '../Banner'
import Button from '../Button'
import Header from '../Header'
import OfflineBanner from '../OfflineBanner'
import Screen from '../Screen'
import WaitlistCard from '../waitlist/WaitlistCard'
import ClassIntro from './ClassIntro'
import ClassNotice from './ClassNotice'
import ExtrasList from './ExtrasList'
import PartySizeRow from './PartySizeRow'
import type { LoadedSession } from './SessionLoader'
import TotalFooter from './TotalFooter'

type Props = LoadedSession & { params: RootStackParams['ClassDetail']; title: string }

/** Class detail: the party size and extras of a new booking, a change or a waitlist entry. */
export default function ClassOptions({ params, session, studio, title }: Props): ReactElement {
  const { t } = useTranslation(['booking', 'waitlist'])
  const navigation = useAppNavigation()
  const now = useNow()
  const isOnline = useIsOnline()
  const { bookingId, conflictSpotsLeft, sessionId } = params
  const ticket = useAppSelector((state) => selectTicket(state, bookingId))
  const waitlistEntry = useAppSelector((state) => selectWaitlistEntry(state, sessionId))

  // A change can use the spots that its booking already holds.
  const spotsLeft = session.spotsLeft + (ticket?.sessionId === sessionId ? ticket.partySize : 0)
  const availability = getAvailability({ ...session, spotsLeft }, now)
  const shownEntry = ticket ? undefined : waitlistEntry
  // Held spots are booked from the entry's card, which carries the offer.
  const isOpen = availability === 'open' && shownEntry?.status !== 'offered'
  const canJoinWaitlist = availability === 'full' && !ticket && !waitlistEntry

  const maxPartySize = Math.min(MAX_PARTY_SIZE, isOpen ? spotsLeft : session.capacity)
  const partySize = Math.min(params.partySize ?? ticket?.partySize ?? 1, maxPartySize)
  const offeredServices = useOfferedServices(session, ticket)
  const { services, setQuantity } = useServiceQuantities(partySize, ticket)
  const { card, classPrice, lines } = useQuote(session, { partySize, services }, ticket)
  const order = { classPrice, classType: session.type, partySize, services: lines }

  function openReview(): void {
    const selection = { partySize, services, sessionId }
    if (bookingId === undefined) {
      navigation.navigate('Details', selection)
    } else {
      navigation.navigate('ChangeReview', { ...selection, bookingId })
    }
  }

  const footer = (isOpen || canJoinWaitlist) && (
    <>
      <OfflineBanner inset message={t('offline')} />
      {conflictSpotsLeft !== undefined && (
        <Banner inset message={getSpotsLeftMessage(conflictSpotsLeft)} tone="danger" />
      )}
      {isOpen ? (
        <TotalFooter
          amount={calculatePrice(order).total}
          caption={card ? t('totalBeforeCard') : t('totalFor', { size: partySize })}
          disabled={!isOnline}
          label={t(ticket ? 'change.continue' : 'book')}
          onPress={openReview}
        />
      ) : (
        <Button
          disabled={!isOnline}
          label={t('waitlist:join')}
          onPress={() => navigation.navigate('JoinWaitlist', { partySize, sessionId })}
        />
      )}
    </>
  )

  return (
    <Screen footer={footer} header={<Header title={title} />} scroll>
      <ClassIntro now={now} session={session} studio={studio} />
      {shownEntry ? (
        <WaitlistCard entry={shownEntry} inset now={now} />
      ) : (
        <ClassNotice
          availability={availability}
          isChange={ticket !== undefined}
          sessionId={sessionId}
        />
      )}
      {(isOpen || canJoinWaitlist) && (
        <PartySizeRow
          isKidsClass={session.type === 'kids'}
          max={maxPartySize}
          onChange={(size) =>
            navigation.setParams({ conflictSpotsLeft: undefined, partySize: size })
          }
          value={partySize}
        />
      )}
      {isOpen && (
        <ExtrasList
          chosen={services}
          offered={offeredServices}
          onQuantityChange={setQuantity}
          partySize={partySize}
        />
      )}
    </Screen>
  )
}
