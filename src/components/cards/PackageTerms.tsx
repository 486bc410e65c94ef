import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { CardProductResponse } from '../../api/generated'
import { describeCredits, describeIncludedServices } from '../../global/cards'
import { formatMoney } from '../../global/money'
import { spacing } from '../../global/theme'
import Text from '../Text'

type Props = { product: CardProductResponse }

/** The credits, validity, included services and price of a package. */
export default function PackageTerms({ product }: Props): ReactElement {
  const { t } = useTranslation('cards')
  const includedServices = describeIncludedServices(product)
  return (
    <View>
      <Text color="textSecondary" variant="caption">
        {describeCredits(product)}
      </Text>
      {includedServices !== undefined && (
        <Text color="textSecondary" variant="caption">
          {includedServices}
        </Text>
      )}
      <View style={styles.prices}>
        <Text variant="bodyMedium">{formatMoney(product.price)}</Text>
        {product.credits > 1 && (
          <Text color="textSecondary" variant="captionMedium">
            {t('perClass', { price: formatMoney(Math.round(product.price / product.credits)) })}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  prices: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xs,
  },
})
