import { createEntityAdapter, createSlice, type EntityState } from '@reduxjs/toolkit'
import { api, type BookingPage, type BookingResponse } from '../api/generated'
import { getTimestamp } from '../global/dates'
import { hasEnded } from '../global/sessions'
import { buildTicket, type LocalTicket } from '../global/tickets'
import { clientErased } from './events'
import { persistSlice } from './persistSlice'
import type { AppThunk, RootState } from './store'

const MAX_TICKET_COUNT = 500

type TicketsState = EntityState<LocalTicket, string> & {
  /** Whether the pages of older bookings have been read once. */
  isHistoryComplete: boolean
}

const adapter = createEntityAdapter({
  selectId: (ticket: LocalTicket) => ticket.bookingId,
  sortComparer: (a, b) =>
    getTimestamp(a.sessionSnapshot.startsAt) - getTimestamp(b.sessionSnapshot.startsAt),
})

const initialState: TicketsState = adapter.getInitialState({ isHistoryComplete: false })

/** Adds or updates tickets. Only the size limit removes any, the earliest class first. */
function saveBookings(state: TicketsState, bookings: BookingResponse[], receivedAt: number): void {
  const tickets = bookings.map((booking) =>
    buildTicket(booking, state.entities[booking.id], receivedAt),
  )
  adapter.setMany(state, tickets)
  adapter.removeMany(state, state.ids.slice(0, -MAX_TICKET_COUNT))
}

function saveBooking(
  state: TicketsState,
  { meta, payload }: { meta: { fulfilledTimeStamp: number }; payload: BookingResponse },
): void {
  saveBookings(state, [payload], meta.fulfilledTimeStamp)
}

const slice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(clientErased, () => initialState)
      .addMatcher(api.endpoints.createBooking.matchFulfilled, saveBooking)
      .addMatcher(api.endpoints.changeBooking.matchFulfilled, saveBooking)
      .addMatcher(api.endpoints.cancelBooking.matchFulfilled, saveBooking)
      .addMatcher(api.endpoints.listBookings.matchFulfilled, (state, { meta, payload }) => {
        saveBookings(state, payload.items, meta.fulfilledTimeStamp)
        adapter.updateMany(
          state,
          payload.movedBookingIds.map((id) => ({ changes: { status: 'moved' }, id })),
        )
        state.isHistoryComplete ||=
          payload.nextCursor === null || state.ids.length === MAX_TICKET_COUNT
      })
  },
})

/** Selects every ticket, the earliest class first. */
export const selectTickets = adapter.getSelectors((state: RootState) => state.tickets).selectAll

export function selectTicket(state: RootState, bookingId?: string): LocalTicket | undefined {
  return bookingId === undefined ? undefined : state.tickets.entities[bookingId]
}

/** Fetches the page after `page` if it can hold an upcoming ticket or one that was never read. */
export function fetchNextBookingPage({ items, nextCursor }: BookingPage): AppThunk {
  return (dispatch, getState) => {
    const isAllUpcoming = items.every(({ session }) => !hasEnded(session, Date.now()))
    if (nextCursor !== null && (isAllUpcoming || !getState().tickets.isHistoryComplete)) {
      void dispatch(api.util.prefetch('listBookings', { cursor: nextCursor }, { force: true }))
    }
  }
}

export default persistSlice(slice, {
  version: 1,
  whitelist: ['entities', 'ids', 'isHistoryComplete'],
})
