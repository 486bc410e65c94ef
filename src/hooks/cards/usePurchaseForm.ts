import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { type ApiError, getErrorMessage } from '../../api/errors'
import type { CardProductResponse, PurchaseRequest } from '../../api/generated'
import { getRefusalMessage } from '../../global/cards'
import { type Contact, contactSchema, getContactErrors } from '../../global/validation'
import { submitPurchase } from '../../redux/cards/purchases'
import { selectLastContact } from '../../redux/contact'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { type BillingService, useServices } from '../../services'

type PaymentChoice = 'store' | 'studio'

export type PurchaseDraft = {
  /** A request that the server refused, whose receipt is sent again with corrected details. */
  paidRequest?: PurchaseRequest
  product: CardProductResponse
}

type PurchaseForm = {
  choice: PaymentChoice
  choices: PaymentChoice[]
  clearError: () => void
  error: string | undefined
  form: UseFormReturn<Contact>
  setChoice: (choice: PaymentChoice) => void
  submit: () => void
}

/** `onSubmitted` is called once My cards can show the state of the purchase. */
export default function usePurchaseForm(
  { paidRequest, product }: PurchaseDraft,
  onSubmitted: () => void,
): PurchaseForm {
  const { t } = useTranslation('cards')
  const dispatch = useAppDispatch()
  const { billing } = useServices()
  const lastContact = useAppSelector(selectLastContact)
  const [choice, setChoice] = useState<PaymentChoice>(billing ? 'store' : 'studio')
  const [error, setError] = useState<string>()
  const form = useForm<Contact>({
    mode: 'onTouched',
    resolver: zodResolver(contactSchema),
    values: paidRequest ?? lastContact,
  })

  function showRefusal(refusal: ApiError): void {
    setError(getRefusalMessage(refusal.code) ?? getErrorMessage(refusal))
    getContactErrors(refusal).forEach(([name, message]) => form.setError(name, { message }))
  }

  async function payInStore(store: BillingService, contact: Contact): Promise<void> {
    try {
      const result = await store.purchase(product.id)
      if (result.status === 'purchased') {
        void dispatch(submitPurchase(product, contact, result.receipt))
        onSubmitted()
      }
    } catch {
      setError(t('purchase.checkoutFailed'))
    }
  }

  async function submitContact(contact: Contact): Promise<void> {
    setError(undefined)
    if (billing && choice === 'store' && !paidRequest) {
      await payInStore(billing, contact)
      return
    }
    const refusal = await dispatch(
      submitPurchase(product, contact, paidRequest?.receipt ?? undefined),
    )
    if (refusal) {
      showRefusal(refusal)
    } else {
      onSubmitted()
    }
  }

  return {
    choice,
    choices: billing ? ['store', 'studio'] : ['studio'],
    clearError: () => setError(undefined),
    error,
    form,
    setChoice,
    submit: () => void form.handleSubmit(submitContact)(),
  }
}
