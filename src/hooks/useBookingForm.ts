import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { type BookingForm, bookingFormSchema, resizeGuestNames } from '../global/validation'
import { draftEdited, selectDraft } from '../redux/booking'
import { selectLastContact } from '../redux/contact'
import { useAppDispatch, useAppStore } from '../redux/hooks'

/** Creates the contact form, prefilled with what was typed before or else last booked with. */
export default function useBookingForm(guestCount: number): UseFormReturn<BookingForm> {
  const dispatch = useAppDispatch()
  const state = useAppStore().getState()
  const draft = selectDraft(state)
  const form = useForm<BookingForm>({
    defaultValues: {
      ...(draft ?? selectLastContact(state)),
      guestNames: resizeGuestNames(draft?.guestNames ?? [], guestCount),
    },
    mode: 'onTouched',
    resolver: zodResolver(bookingFormSchema),
  })

  useEffect(
    () =>
      form.subscribe({
        // The store freezes what it receives, and the form mutates its own values.
        callback: ({ values }) => {
          dispatch(draftEdited({ ...values, guestNames: [...values.guestNames] }))
        },
        formState: { values: true },
      }),
    [dispatch, form],
  )

  return form
}
