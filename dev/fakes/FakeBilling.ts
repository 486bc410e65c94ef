import type { BillingService, PurchaseResult } from '../../src/services'
import { createUniqueId } from './createUniqueId'

/** `cancel` closes the checkout. The dev server's verifier reads the others from the receipt. */
export type BillingMode = 'approve' | 'decline' | 'delay' | 'cancel'

export class FakeBilling implements BillingService {
  mode: BillingMode = 'approve'
  readonly receipts: string[] = []

  purchase = (productId: string): Promise<PurchaseResult> => {
    if (this.mode === 'cancel') {
      return Promise.resolve({ status: 'cancelled' })
    }
    const receipt = `fake:${this.mode}:${productId}:${createUniqueId()}`
    this.receipts.push(receipt)
    return Promise.resolve({ status: 'purchased', receipt })
  }
}
