import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { MemberCardResponse } from '../../api/generated'
import { formatLastDay } from '../../global/cards'
import { outlinedCard, spacing } from '../../global/theme'
import Icon from '../Icon'
import Tag from '../Tag'
import Text from '../Text'
import Touchable from '../Touchable'

type Props = {
  card: MemberCardResponse
  onPress: () => void
  state: 'expired' | 'refunded' | 'spent'
}

/** A card that cannot pay for a class. Pressing it opens its history. */
export default function PastCardRow({ card, onPress, state }: Props): ReactElement {
  const { t } = useTranslation('cards')
  const date = formatLastDay(card.expiresAt ?? '')
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.description}>
        <Text variant="title">{card.name}</Text>
        {state !== 'refunded' && (
          <Text color="textSecondary" variant="caption">
            {t(state === 'expired' ? 'card.expired' : 'card.expires', { date })}
          </Text>
        )}
        <Tag label={t(`card.tags.${state}`)} tone="muted" />
      </View>
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: spacing.xs },
  row: { ...outlinedCard, alignItems: 'center', flexDirection: 'row', gap: spacing.md },
})
