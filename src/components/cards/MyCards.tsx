import { FlashList } from '@shopify/flash-list'
import CreditCard from 'lucide-react-native/icons/credit-card'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useListAllMemberCardsQuery } from '../../api/cardsApi'
import type { CardProductResponse, MemberCardResponse } from '../../api/generated'
import { getCardState, sortCards } from '../../global/cards'
import { colors, spacing } from '../../global/theme'
import useNow from '../../hooks/useNow'
import usePullToRefresh from '../../hooks/usePullToRefresh'
import {
  selectHasSyncedCards,
  selectMemberCards,
  selectPurchases,
  type TrackedPurchase,
} from '../../redux/cards'
import { useAppSelector } from '../../redux/hooks'
import Button from '../Button'
import EmptyState from '../EmptyState'
import ErrorState from '../ErrorState'
import RestoreButton from '../restore/RestoreButton'
import Skeleton from '../Skeleton'
import StaleDataBanner from '../StaleDataBanner'
import CancelOrderSheet from './CancelOrderSheet'
import CreditHistorySheet from './CreditHistorySheet'
import MemberCard from './MemberCard'
import PastCardRow from './PastCardRow'
import PendingPaymentNotice from './PendingPaymentNotice'
import PurchaseNotice from './PurchaseNotice'
import StudioPaymentNotice from './StudioPaymentNotice'

type Props = {
  onBuy: (product: CardProductResponse) => void
  onCorrect: (purchase: TrackedPurchase) => void
  onShowPackages: () => void
}

export default function MyCards({ onBuy, onCorrect, onShowPackages }: Props): ReactElement {
  const { t } = useTranslation('cards')
  const now = useNow()
  const purchases = useAppSelector(selectPurchases)
  const hasSynced = useAppSelector(selectHasSyncedCards)
  const allCards = useAppSelector(selectMemberCards)
  const query = useListAllMemberCardsQuery(undefined, { refetchOnMountOrArgChange: true })
  const pullToRefresh = usePullToRefresh(query.refetch)
  const [historyCardId, setHistoryCardId] = useState<string>()
  const [cardToCancel, setCardToCancel] = useState<MemberCardResponse>()

  // The notice of a tracked purchase stands in for its pending card.
  const cards = sortCards(allCards, now).filter(
    (card) =>
      card.status !== 'pending' || !purchases.some((other) => other.paymentRef === card.paymentRef),
  )
  const historyCard = cards.find(({ id }) => id === historyCardId)
  const isEmpty = cards.length === 0 && purchases.length === 0

  function renderPlaceholder(): ReactElement {
    if (!hasSynced) {
      return query.isError ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <Skeleton rowCount={2} />
      )
    }
    return (
      <EmptyState icon={CreditCard} message={t('empty.mine.message')} title={t('empty.mine.title')}>
        <Button label={t('empty.mine.action')} onPress={onShowPackages} />
        <RestoreButton small variant="text" />
      </EmptyState>
    )
  }

  function renderCard(card: MemberCardResponse): ReactElement {
    const state = getCardState(card, now)
    const openHistory = (): void => setHistoryCardId(card.id)
    switch (state) {
      case 'active':
      case 'expiring':
        return <MemberCard card={card} onPress={openHistory} state={state} />
      case 'pending':
        return card.payBy ? (
          <StudioPaymentNotice
            card={card}
            onCancel={() => setCardToCancel(card)}
            payBy={card.payBy}
          />
        ) : (
          <PendingPaymentNotice name={card.name} />
        )
      default:
        return <PastCardRow card={card} onPress={openHistory} state={state} />
    }
  }

  const notices = purchases.map((purchase) => (
    <View key={purchase.idempotencyKey} style={styles.item}>
      <PurchaseNotice
        onCorrect={() => onCorrect(purchase)}
        onRetry={() => onBuy(purchase.product)}
        purchase={purchase}
      />
    </View>
  ))

  return (
    <View style={[styles.container, !isEmpty && styles.filledContainer]}>
      {(hasSynced || !isEmpty) && (
        <StaleDataBanner
          failureMessage={t('refreshFailed')}
          hasRefreshFailed={query.isError}
          offlineMessage={t('offline.mine')}
          onRetry={pullToRefresh.onRefresh}
        />
      )}
      <FlashList
        {...pullToRefresh}
        contentContainerStyle={isEmpty ? styles.emptyContent : styles.content}
        data={cards}
        keyExtractor={(card) => card.id}
        ListEmptyComponent={isEmpty ? renderPlaceholder() : null}
        ListFooterComponent={isEmpty ? null : <RestoreButton small variant="outline" />}
        ListHeaderComponent={<>{notices}</>}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      />
      {historyCard && (
        <CreditHistorySheet
          card={historyCard}
          now={now}
          onClose={() => setHistoryCardId(undefined)}
        />
      )}
      {cardToCancel && (
        <CancelOrderSheet card={cardToCancel} onClose={() => setCardToCancel(undefined)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { padding: spacing.gutter },
  emptyContent: { flexGrow: 1 },
  filledContainer: { backgroundColor: colors.background },
  item: { paddingBottom: spacing.lg },
})
