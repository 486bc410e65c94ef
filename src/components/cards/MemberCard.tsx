import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { MemberCardResponse } from '../../api/generated'
import { type CardState, describeIncludedServices, formatLastDay } from '../../global/cards'
import { joinParts } from '../../global/text'
import { colors, COMPACT_FONT_SCALE, radius, sizes, spacing } from '../../global/theme'
import useIsLargeText from '../../hooks/useIsLargeText'
import useIsNarrow from '../../hooks/useIsNarrow'
import ArcMotif from '../ArcMotif'
import Icon from '../Icon'
import Logo from '../Logo'
import Tag from '../Tag'
import Text from '../Text'
import Touchable from '../Touchable'

type Props = { card: MemberCardResponse; onPress: () => void; state: CardState }

/** A card that can pay for a class. Pressing it opens its history. */
export default function MemberCard({ card, onPress, state }: Props): ReactElement {
  const { t } = useTranslation(['cards', 'common'])
  const isNarrow = useIsNarrow()
  const isLargeText = useIsLargeText()
  const classTypes = card.coveredClassTypes.map((type) => t(`common:classTypes.${type}`))
  const includedServices = describeIncludedServices(card)
  // An adjustment can raise the balance above the credits that were bought.
  const balanceLabel =
    card.creditsLeft > card.credits
      ? t('card.creditsLeft', { count: card.creditsLeft })
      : t('card.creditsLeftOf', { count: card.credits })
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {!isLargeText && (
        <ArcMotif
          size={isNarrow ? 170 : 250}
          style={isNarrow ? styles.narrowMotif : styles.motif}
        />
      )}
      <View style={styles.content}>
        <View
          style={[styles.brand, isNarrow && styles.narrowBrand, isLargeText && styles.wideBrand]}>
          <Logo />
          <Text
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
            variant="title">
            {card.name}
          </Text>
        </View>
        {state === 'expiring' && <Tag label={t('card.tags.expiring')} tone="warning" />}
        <View style={styles.details}>
          <Text color="onPrimary" variant="small">
            <Text
              color="onPrimary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.balance}
              variant="display">
              {card.creditsLeft}
            </Text>{' '}
            {balanceLabel}
          </Text>
          <Text color="onPrimarySecondary" variant="caption">
            {t('card.expires', { date: formatLastDay(card.expiresAt ?? '') })}
          </Text>
          <Text color="onPrimarySecondary" variant="caption">
            {joinParts(classTypes.join(', '), ...(includedServices ? [includedServices] : []))}
          </Text>
        </View>
      </View>
      <View style={styles.footer}>
        <Text color="onPrimary" style={styles.footerLabel} variant="captionMedium">
          {t('history.title')}
        </Text>
        <Icon color="onPrimary" icon={ChevronRight} size={sizes.iconSmall} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  balance: { fontSize: 44, lineHeight: 50 },
  brand: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md, marginRight: 96 },
  card: { backgroundColor: colors.primary, borderRadius: radius.ticket, overflow: 'hidden' },
  details: { marginTop: 'auto', paddingTop: spacing.lg },
  content: { gap: spacing.sm, minHeight: 172, padding: spacing.gutter, paddingBottom: spacing.lg },
  footer: {
    alignItems: 'center',
    backgroundColor: colors.onPrimaryFill,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  footerLabel: { flex: 1 },
  motif: { right: -75, top: -70 },
  name: { flex: 1, letterSpacing: 0.5, paddingTop: 2, textTransform: 'uppercase' },
  narrowBrand: { marginRight: 48 },
  narrowMotif: { right: -60, top: -55 },
  wideBrand: { marginRight: 0 },
})
