import { v4 as createUuid } from 'uuid'
import { type ApiError, getErrorCode, isRefusal, toApiError } from '../../api/errors'
import { api, type CardProductResponse } from '../../api/generated'
import type { Contact } from '../../global/validation'
import { contactUsed } from '../contact'
import type { AppThunk } from '../store'
import {
  purchaseAnswered,
  purchaseDismissed,
  purchaseRefused,
  purchaseStarted,
  purchaseSyncEnded,
  purchaseSyncStarted,
  selectPurchases,
  selectSyncingKeys,
  type TrackedPurchase,
} from '.'

/** How long after its start a purchase is polled quickly and shown as being checked. */
export const CHECKING_PERIOD_MS = 60_000

export function isAwaitingResult({ status }: TrackedPurchase): boolean {
  return status === 'unconfirmed' || status === 'pending'
}

/** Whether buying the same product again could charge or order twice. */
export function isUnresolved(purchase: TrackedPurchase): boolean {
  const hasUnspentReceipt = purchase.status === 'refused' && Boolean(purchase.request.receipt)
  return isAwaitingResult(purchase) || hasUnspentReceipt
}

/** Sends the stored request, and returns the server's refusal if there is one. */
function sendPurchase(purchase: TrackedPurchase): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, _getState, { flushStorage }) => {
    const { idempotencyKey: key, request } = purchase
    // If the app is killed from here on, the next launch repeats the request with its receipt.
    await flushStorage()
    const { data: response, error } = await dispatch(
      api.endpoints.createPurchase.initiate({ 'Idempotency-Key': key, purchaseRequest: request }),
    )
    if (response) {
      dispatch(contactUsed(request))
      dispatch(purchaseAnswered({ key, response }))
      return undefined
    }
    const apiError = toApiError(error)
    // A paid receipt is repeated until the rate limit allows it.
    if (isRefusal(apiError) || (apiError.code === 'rate_limited' && !request.receipt)) {
      dispatch(purchaseRefused({ code: apiError.code, key }))
      return apiError
    }
    return undefined
  }
}

function pollPurchase(key: string, paymentRef: string): AppThunk<Promise<undefined>> {
  return async (dispatch) => {
    const { data: response, error } = await dispatch(
      api.endpoints.getPurchase.initiate(
        { ref: paymentRef },
        { forceRefetch: true, subscribe: false },
      ),
    )
    if (getErrorCode(error) === 'purchase_not_found') {
      // The phone has a new device token. The server still settles the card for its email.
      dispatch(purchaseDismissed(key))
    } else if (!error && response) {
      dispatch(purchaseAnswered({ key, response }))
      if (response.status !== 'pending') {
        dispatch(api.util.invalidateTags(['cards']))
      }
    }
    return undefined
  }
}

function syncPurchase(purchase: TrackedPurchase): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const { idempotencyKey: key, paymentRef } = purchase
    if (selectSyncingKeys(getState()).includes(key)) {
      return undefined
    }
    dispatch(purchaseSyncStarted(key))
    try {
      return await dispatch(paymentRef ? pollPurchase(key, paymentRef) : sendPurchase(purchase))
    } finally {
      dispatch(purchaseSyncEnded(key))
    }
  }
}

/** Repeats each unconfirmed request, and asks for the result of each pending purchase. */
export function syncPurchases(): AppThunk {
  return (dispatch, getState) => {
    for (const purchase of selectPurchases(getState()).filter(isAwaitingResult)) {
      void dispatch(syncPurchase(purchase))
    }
  }
}

/**
 * Stores a purchase and sends it. Without a `receipt`, the client pays at the studio.
 * Returns the server's refusal if there is one; only a refused receipt stays stored.
 */
export function submitPurchase(
  product: CardProductResponse,
  contact: Contact,
  receipt?: string,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch) => {
    const purchase: TrackedPurchase = {
      idempotencyKey: createUuid(),
      product,
      request: { ...contact, productId: product.id, receipt },
      startedAt: Date.now(),
      status: 'unconfirmed',
    }
    dispatch(purchaseStarted(purchase))
    const refusal = await dispatch(syncPurchase(purchase))
    if (refusal && !receipt) {
      dispatch(purchaseDismissed(purchase.idempotencyKey))
    }
    return refusal
  }
}
