import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import { cardsApi } from '../../api/cardsApi'
import type {
  CardProductResponse,
  MemberCardResponse,
  PurchaseRequest,
  PurchaseResponse,
} from '../../api/generated'
import { clientErased } from '../events'
import { persistSlice } from '../persistSlice'

const MAX_STORED_CARD_COUNT = 200

/**
 * A purchase whose result the client has not seen yet.
 *
 * - `unconfirmed`: the server has given no definite answer, so the request is repeated.
 * - `pending`: the server has the receipt, and is waiting for the store.
 * - `declined`: the store refused the payment.
 * - `refused`: the server refused the request. Its receipt, if any, is still unspent.
 */
export type TrackedPurchase = {
  idempotencyKey: string
  paymentRef?: string
  product: CardProductResponse
  refusalCode?: string
  request: PurchaseRequest
  startedAt: number
  status: 'declined' | 'pending' | 'refused' | 'unconfirmed'
}

type CardsState = {
  hasSyncedCards: boolean
  memberCards: MemberCardResponse[]
  /** Null until the catalogue has loaded once. */
  products: CardProductResponse[] | null
  purchases: TrackedPurchase[]
  /** The idempotency keys of the purchases that have a request in flight. */
  syncingKeys: string[]
}

const initialState: CardsState = {
  hasSyncedCards: false,
  memberCards: [],
  products: null,
  purchases: [],
  syncingKeys: [],
}

function findPurchase(state: CardsState, key: string): TrackedPurchase | undefined {
  return state.purchases.find(({ idempotencyKey }) => idempotencyKey === key)
}

function removePurchase(state: CardsState, key: string): void {
  state.purchases = state.purchases.filter(({ idempotencyKey }) => idempotencyKey !== key)
}

const slice = createSlice({
  name: 'cards',
  initialState,
  reducers: {
    /** It replaces a declined purchase of its product, or a refused request with its receipt. */
    purchaseStarted(state, { payload }: PayloadAction<TrackedPurchase>) {
      const isReplaced = ({ product, request, status }: TrackedPurchase): boolean =>
        product.id === payload.product.id &&
        (status === 'declined' ||
          (status === 'refused' && request.receipt === payload.request.receipt))
      state.purchases = [payload, ...state.purchases.filter((other) => !isReplaced(other))]
    },
    purchaseAnswered(state, action: PayloadAction<{ key: string; response: PurchaseResponse }>) {
      const { key, response } = action.payload
      const purchase = findPurchase(state, key)
      if (
        purchase?.request.receipt &&
        (response.status === 'pending' || response.status === 'declined')
      ) {
        purchase.paymentRef = response.paymentRef
        purchase.status = response.status
      } else {
        removePurchase(state, key)
      }
    },
    purchaseRefused(state, { payload }: PayloadAction<{ code: string; key: string }>) {
      const purchase = findPurchase(state, payload.key)
      if (purchase) {
        purchase.refusalCode = payload.code
        purchase.status = 'refused'
      }
    },
    purchaseDismissed(state, action: PayloadAction<string>) {
      removePurchase(state, action.payload)
    },
    purchaseSyncStarted(state, action: PayloadAction<string>) {
      state.syncingKeys.push(action.payload)
    },
    purchaseSyncEnded(state, action: PayloadAction<string>) {
      state.syncingKeys = state.syncingKeys.filter((key) => key !== action.payload)
    },
  },
  extraReducers: (builder) => {
    const { cancelPurchase, createPurchase, getPurchase, listAllMemberCards, listCardProducts } =
      cardsApi.endpoints
    builder
      .addCase(clientErased, () => initialState)
      .addMatcher(listCardProducts.matchFulfilled, (state, action) => {
        state.products = action.payload
      })
      .addMatcher(listAllMemberCards.matchFulfilled, (state, action) => {
        state.hasSyncedCards = true
        state.memberCards = action.payload.slice(0, MAX_STORED_CARD_COUNT)
        const paidCards = action.payload.filter(({ status }) => status !== 'pending')
        state.purchases = state.purchases.filter(
          ({ paymentRef }) => !paidCards.some((card) => card.paymentRef === paymentRef),
        )
      })
      .addMatcher(
        isAnyOf(
          cancelPurchase.matchFulfilled,
          createPurchase.matchFulfilled,
          getPurchase.matchFulfilled,
        ),
        (state, { payload: { card, paymentRef } }) => {
          const otherCards = state.memberCards.filter((other) => other.paymentRef !== paymentRef)
          state.memberCards = card ? [card, ...otherCards] : otherCards
        },
      )
  },
  selectors: {
    selectCardProducts: (state) => state.products,
    selectHasSyncedCards: (state) => state.hasSyncedCards,
    /** The device's cards, in every status. */
    selectMemberCards: (state) => state.memberCards,
    selectPurchases: (state) => state.purchases,
    selectSyncingKeys: (state) => state.syncingKeys,
  },
})

export const {
  purchaseAnswered,
  purchaseDismissed,
  purchaseRefused,
  purchaseStarted,
  purchaseSyncEnded,
  purchaseSyncStarted,
} = slice.actions
export const {
  selectCardProducts,
  selectHasSyncedCards,
  selectMemberCards,
  selectPurchases,
  selectSyncingKeys,
} = slice.selectors

export default persistSlice(slice, {
  version: 1,
  whitelist: ['hasSyncedCards', 'memberCards', 'products', 'purchases'],
})
