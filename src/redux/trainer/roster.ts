import { createSlice } from '@reduxjs/toolkit'
import { api } from '../../api/generated'
import { applyCheckIn, applyUndo, type LocalClass } from '../../global/roster'
import { persistSlice } from '../persistSlice'
import { signedOut } from './account'

type RosterState = {
  /** The server limits them to eight days. Null until the first response. */
  classes: LocalClass[] | null
  generatedAt: string | null
  /** The only request whose response is stored. One that began before a change may lack it. */
  requestId: string | null
}

const initialState: RosterState = { classes: null, generatedAt: null, requestId: null }

// The slice holds the roster, so the query's copy goes with the trainer's screens.
const { checkInTicket, getRoster, recordPayment, undoCheckIn } = api.enhanceEndpoints({
  endpoints: { getRoster: { keepUnusedDataFor: 0 } },
}).endpoints

const slice = createSlice({
  name: 'trainerRoster',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(getRoster.matchPending, (state, { meta }) => {
        state.requestId = meta.requestId
      })
      .addMatcher(getRoster.matchFulfilled, (state, { meta, payload }) => {
        if (meta.requestId === state.requestId) {
          state.classes = payload.classes
          state.generatedAt = payload.generatedAt
        }
      })
      // Each of these mutations also invalidates the query, so a newer request follows.
      .addMatcher(checkInTicket.matchFulfilled, (state, { meta, payload }) => {
        if (payload.result === 'checked_in') {
          applyCheckIn(state.classes ?? [], meta.arg.originalArgs.checkInRequest)
          state.requestId = null
        }
      })
      .addMatcher(undoCheckIn.matchFulfilled, (state, { meta }) => {
        applyUndo(state.classes ?? [], meta.arg.originalArgs.scanId)
        state.requestId = null
      })
      .addMatcher(recordPayment.matchFulfilled, (state, { meta, payload }) => {
        const booking = state.classes
          ?.flatMap((rosterClass) => rosterClass.bookings)
          .find(({ id }) => id === meta.arg.originalArgs.id)
        if (booking) {
          booking.amountDue = payload.amountDue
        }
        state.requestId = null
      })
  },
})

export default persistSlice(slice, { version: 1, whitelist: ['classes', 'generatedAt'] })
