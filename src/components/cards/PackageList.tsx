import { FlashList } from '@shopify/flash-list'
import Tags from 'lucide-react-native/icons/tags'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { type CardProductResponse, useListCardProductsQuery } from '../../api/generated'
import { listRow, spacing } from '../../global/theme'
import useIsOnline from '../../hooks/useIsOnline'
import usePullToRefresh from '../../hooks/usePullToRefresh'
import { selectCardProducts } from '../../redux/cards'
import { useAppSelector } from '../../redux/hooks'
import Button from '../Button'
import EmptyState from '../EmptyState'
import ErrorState from '../ErrorState'
import RestoreButton from '../restore/RestoreButton'
import RowContent from '../RowContent'
import Skeleton from '../Skeleton'
import StaleDataBanner from '../StaleDataBanner'
import Text from '../Text'
import PackageTerms from './PackageTerms'

type Props = { onBuy: (product: CardProductResponse) => void }

export default function PackageList({ onBuy }: Props): ReactElement {
  const { t } = useTranslation('cards')
  const isOnline = useIsOnline()
  const products = useAppSelector(selectCardProducts)
  const query = useListCardProductsQuery(undefined, { refetchOnMountOrArgChange: true })
  const pullToRefresh = usePullToRefresh(query.refetch)

  function renderPlaceholder(): ReactElement {
    if (products) {
      return (
        <EmptyState
          icon={Tags}
          message={t('empty.packages.message')}
          title={t('empty.packages.title')}
        />
      )
    }
    return query.isError ? (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    ) : (
      <Skeleton rowCount={4} />
    )
  }

  function renderProduct(product: CardProductResponse): ReactElement {
    return (
      <View style={styles.row}>
        <RowContent style={styles.description}>
          <Text role="heading" variant="title">
            {product.name}
          </Text>
          <PackageTerms product={product} />
        </RowContent>
        <Button
          aria-label={t('buyNamed', { name: product.name })}
          disabled={!isOnline}
          label={t('buy')}
          onPress={() => onBuy(product)}
          small
          style={styles.buy}
        />
      </View>
    )
  }

  return (
    <>
      {products && (
        <StaleDataBanner
          failureMessage={t('refreshFailed')}
          hasRefreshFailed={query.isError}
          offlineMessage={t('offline.packages')}
          onRetry={pullToRefresh.onRefresh}
        />
      )}
      <FlashList
        {...pullToRefresh}
        contentContainerStyle={products?.length ? undefined : styles.emptyContent}
        data={products}
        keyExtractor={(product) => product.id}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          products && <RestoreButton small style={styles.restore} variant="text" />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderProduct(item)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  buy: { minWidth: 76 },
  description: { gap: 2 },
  emptyContent: { flexGrow: 1 },
  restore: { margin: spacing.md },
  row: listRow,
})
