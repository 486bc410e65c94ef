import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatDateAndTime } from '../../global/dates'
import { formatStudioName, getFirstName } from '../../global/sessions'
import { spacing } from '../../global/theme'
import type { LocalTicket } from '../../global/tickets'
import useIsLargeText from '../../hooks/useIsLargeText'
import Text from '../Text'

type Props = { ticket: LocalTicket }

export default function TicketFacts({ ticket }: Props): ReactElement {
  const { t } = useTranslation(['tickets', 'booking'])
  const isLargeText = useIsLargeText()
  const { guestNames, partySize, services, sessionSnapshot: session, studio } = ticket
  const isKidsClass = session.type === 'kids'
  const firstName = getFirstName(ticket.name)
  const adults = partySize === 1 ? firstName : `${firstName} + ${partySize - 1}`
  const extras = services.map(({ name, qty }) => t('booking:lines.service', { name, qty }))

  const facts = [
    [t('facts.when'), formatDateAndTime(session.startsAt, studio.timezone)],
    [t('facts.studio'), formatStudioName(studio)],
    [t('facts.party'), isKidsClass ? t('booking:party.children', { count: partySize }) : adults],
    [t('facts.extras'), extras.join(', ') || t('facts.noExtras')],
    [t(isKidsClass ? 'facts.children' : 'facts.guests'), guestNames.join(', ')],
  ].filter(([, value]) => value !== '')

  return (
    <View style={styles.facts}>
      {facts.map(([label, value], index) => (
        <View
          accessible
          key={label}
          style={[
            styles.fact,
            index % 2 === 0 && styles.firstColumn,
            isLargeText && styles.wideFact,
          ]}>
          <Text color="textSecondary" variant="label">
            {label}
          </Text>
          <Text variant="smallMedium">{value}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  fact: { flexBasis: '40%', flexGrow: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The date is the longest value.
  firstColumn: { flexBasis: '52%' },
  wideFact: { flexBasis: '100%' },
})
