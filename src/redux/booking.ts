import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { v4 as createUuid } from 'uuid'
import { type ApiError, isRefusal, toApiError } from '../api/errors'
import { api, type BookingRequest, type BookingResponse } from '../api/generated'
import type { BookingForm } from '../global/validation'
import { contactUsed } from './contact'
import { bookingConfirmed, clientErased } from './events'
import { persistSlice } from './persistSlice'
import type { AppThunk } from './store'

/** A booking request that has no definite answer yet. */
export type PendingBooking = { classTitle: string; idempotencyKey: string; request: BookingRequest }

type BookingState = {
  /** What the client typed on Details, kept while they step back to the class. */
  draft: BookingForm | null
  isSending: boolean
  pending: PendingBooking | null
}

const initialState: BookingState = { draft: null, isSending: false, pending: null }

export const requestAccepted = createAction<BookingResponse>('booking/requestAccepted')
export const requestRefused = createAction<ApiError>('booking/requestRefused')
export const requestUnanswered = createAction<ApiError>('booking/requestUnanswered')

const slice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    draftEdited(state, action: PayloadAction<BookingForm>) {
      state.draft = action.payload
    },
    requestSent(state, action: PayloadAction<PendingBooking>) {
      state.isSending = true
      state.pending = action.payload
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(clientErased, () => initialState)
      .addCase(requestAccepted, () => initialState)
      .addCase(requestRefused, (state) => {
        state.isSending = false
        state.pending = null
      })
      .addCase(requestUnanswered, (state) => {
        state.isSending = false
      })
  },
  selectors: {
    selectDraft: (state) => state.draft,
    selectIsBookingSending: (state) => state.isSending,
    selectPendingBooking: (state) => state.pending,
  },
})

export const { draftEdited } = slice.actions
export const { selectDraft, selectIsBookingSending, selectPendingBooking } = slice.selectors

function sendBooking(pending: PendingBooking): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage }) => {
    dispatch(slice.actions.requestSent(pending))
    // If the app is killed from here on, the next launch repeats the request with the same key.
    await flushStorage()
    const { data: booking, error } = await dispatch(
      api.endpoints.createBooking.initiate({
        bookingRequest: pending.request,
        'Idempotency-Key': pending.idempotencyKey,
      }),
    )
    if (booking) {
      // The ticket is stored before the request is forgotten.
      await flushStorage()
      dispatch(contactUsed(booking))
      dispatch(requestAccepted(booking))
      dispatch(bookingConfirmed({ bookingId: booking.id }))
    } else {
      const apiError = toApiError(error)
      // The server answers a replay before it applies a rate limit, so that error is definite too.
      const isDefinite = isRefusal(apiError) || apiError.code === 'rate_limited'
      dispatch(isDefinite ? requestRefused(apiError) : requestUnanswered(apiError))
    }
  }
}

/** Sends a new booking, unless an earlier request still has no definite answer. */
export function submitBooking(
  request: BookingRequest,
  classTitle: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectPendingBooking(getState())) {
      await dispatch(sendBooking({ classTitle, idempotencyKey: createUuid(), request }))
    }
  }
}

/** Repeats the pending request, if there is one, with its key and body unchanged. */
export function retryPendingBooking(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pending = selectPendingBooking(getState())
    if (pending && !selectIsBookingSending(getState())) {
      await dispatch(sendBooking(pending))
    }
  }
}

export default persistSlice(slice, { version: 1, whitelist: ['pending'] })
