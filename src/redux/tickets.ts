import { createEntityAdapter, createSlice, type EntityState, isAnyOf } from '@reduxjs/toolkit'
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
  /** For each list request in flight, the bookings that this phone has changed since it began. */
  staleIdsByRequestId: Record<string, string[]>
}

type ResponseMeta = { fulfilledTimeStamp: number; requestId: string }

const adapter = createEntityAdapter({
  selectId: (ticket: LocalTicket) => ticket.bookingId,
  sortComparer: (a, b) =>
    getTimestamp(a.sessionSnapshot.startsAt) - getTimestamp(b.sessionSnapshot.startsAt),
})

const initialState: TicketsState = adapter.getInitialState({
  isHistoryComplete: false,
  staleIdsByRequestId: {},
})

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
  { meta, payload }: { meta: ResponseMeta; payload: BookingResponse },
): void {
  saveBookings(state, [payload], meta.fulfilledTimeStamp)
  Object.values(state.staleIdsByRequestId).forEach((staleIds) => staleIds.push(payload.id))
}

/** Stores `page`, except the bookings whose stored tickets are newer than its request. */
function savePage(state: TicketsState, page: BookingPage, meta: ResponseMeta): void {
  const staleIds = state.staleIdsByRequestId[meta.requestId] ?? []
  const bookings = page.items.filter(({ id }) => !staleIds.includes(id))
  saveBookings(state, bookings, meta.fulfilledTimeStamp)
  adapter.updateMany(
    state,
    page.movedBookingIds.map((id) => ({ changes: { status: 'moved' }, id })),
  )
  state.isHistoryComplete ||= page.nextCursor === null || state.ids.length === MAX_TICKET_COUNT
}

const { cancelBooking, changeBooking, createBooking, listBookings } = api.endpoints

const slice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(clientErased, () => initialState)
      .addMatcher(createBooking.matchFulfilled, saveBooking)
      .addMatcher(changeBooking.matchFulfilled, saveBooking)
      .addMatcher(cancelBooking.matchFulfilled, saveBooking)
      .addMatcher(listBookings.matchPending, (state, { meta }) => {
        state.staleIdsByRequestId[meta.requestId] = []
      })
      .addMatcher(listBookings.matchFulfilled, (state, { meta, payload }) => {
        savePage(state, payload, meta)
      })
      .addMatcher(
        isAnyOf(listBookings.matchFulfilled, listBookings.matchRejected),
        (state, { meta }) => {
          state.staleIdsByRequestId = Object.fromEntries(
            Object.entries(state.staleIdsByRequestId).filter(([id]) => id !== meta.requestId),
          )
        },
      )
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
