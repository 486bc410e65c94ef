import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { CardProductResponse } from '../../api/generated'
import MyCards from '../../components/cards/MyCards'
import PackageList from '../../components/cards/PackageList'
import PurchaseSheet from '../../components/cards/PurchaseSheet'
import Header from '../../components/Header'
import Screen from '../../components/Screen'
import SegmentedControl from '../../components/SegmentedControl'
import type { TabParams } from '../../global/navigation'
import { showToast } from '../../global/toast'
import type { PurchaseDraft } from '../../hooks/cards/usePurchaseForm'
import { selectPurchases } from '../../redux/cards'
import { isUnresolved } from '../../redux/cards/purchases'
import { useAppSelector } from '../../redux/hooks'

const VIEWS = ['packages', 'mine'] as const

export default function Cards(props: BottomTabScreenProps<TabParams, 'Cards'>): ReactElement {
  const { navigation, route } = props
  const { t } = useTranslation(['cards', 'common'])
  const purchases = useAppSelector(selectPurchases)
  // The draft outlives the sheet's visibility, so typed details survive closing it.
  const [draft, setDraft] = useState<PurchaseDraft>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const view = route.params?.view ?? 'packages'

  function openSheet(nextDraft: PurchaseDraft): void {
    setDraft(nextDraft)
    setIsSheetOpen(true)
  }

  function showMyCards(): void {
    setIsSheetOpen(false)
    navigation.setParams({ view: 'mine' })
  }

  function handleBuy(product: CardProductResponse): void {
    if (purchases.some((other) => other.product.id === product.id && isUnresolved(other))) {
      showToast('info', t('payment.unresolved', { name: product.name }))
      showMyCards()
    } else {
      openSheet({ product })
    }
  }

  const header = (
    <Header leading="logo" title={t('common:tabs.Cards')}>
      <SegmentedControl
        onChange={(value) => navigation.setParams({ view: value })}
        options={VIEWS.map((value) => ({ label: t(`views.${value}`), value }))}
        value={view}
      />
    </Header>
  )

  return (
    <Screen header={header}>
      {view === 'packages' ? (
        <PackageList onBuy={handleBuy} />
      ) : (
        <MyCards
          onBuy={handleBuy}
          onCorrect={({ product, request }) => openSheet({ paidRequest: request, product })}
          onShowPackages={() => navigation.setParams({ view: 'packages' })}
        />
      )}
      {draft && (
        <PurchaseSheet
          draft={draft}
          onClose={() => setIsSheetOpen(false)}
          onSubmitted={showMyCards}
          visible={isSheetOpen}
        />
      )}
    </Screen>
  )
}
