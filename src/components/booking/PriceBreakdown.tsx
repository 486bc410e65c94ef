import CreditCard from 'lucide-react-native/icons/credit-card'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ClassSessionResponse, MemberCardResponse } from '../../api/generated'
import { formatMoney } from '../../global/money'
import { joinParts } from '../../global/text'
import { spacing } from '../../global/theme'
import type { Quote } from '../../hooks/useQuote'
import Switch from '../form/Switch'
import AmountRow from './AmountRow'

type Props = { classType: ClassSessionResponse['type']; quote: Quote; readOnly?: boolean }

/** The member card toggle, when a card applies, and each line of the total. */
export default function PriceBreakdown({ classType, quote, readOnly }: Props): ReactElement {
  const { t } = useTranslation('booking')
  const { card, classPrice, creditsUsed, lines } = quote
  const { partySize } = quote.order
  const paidCount = partySize - creditsUsed

  function describeCoverage({ coveredClassTypes, creditsLeft }: MemberCardResponse): string {
    if (!coveredClassTypes.includes(classType)) {
      return t('card.coversExtras')
    }
    return creditsLeft < partySize
      ? t('card.coversSome', { covered: creditsLeft, size: partySize })
      : t('card.coversAll', { count: partySize })
  }

  return (
    <View style={styles.breakdown}>
      {card && (
        <Switch
          caption={joinParts(
            t('card.creditsLeft', { count: card.creditsLeft }),
            describeCoverage(card),
          )}
          checked={quote.isCardUsed}
          disabled={readOnly}
          icon={CreditCard}
          label={t('card.use', { name: card.name })}
          onChange={quote.setIsCardUsed}
        />
      )}
      <View>
        {paidCount > 0 && (
          <AmountRow
            label={t('lines.class', { qty: paidCount })}
            value={formatMoney(classPrice * paidCount)}
          />
        )}
        {creditsUsed > 0 && (
          <AmountRow
            label={t('lines.classWithCard', { qty: creditsUsed })}
            value={formatMoney(0)}
          />
        )}
        {lines.map(({ included, name, qty, serviceId, unitPrice }) => (
          <AmountRow
            key={serviceId}
            label={t(included ? 'lines.includedService' : 'lines.service', { name, qty })}
            value={formatMoney(included ? 0 : unitPrice * qty)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.md },
})
