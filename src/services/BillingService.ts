export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' }

/** An app store's checkout. The server verifies the receipt and decides the payment's result. */
export type BillingService = {
  purchase(productId: string): Promise<PurchaseResult>
}
