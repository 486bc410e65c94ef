import { createSlice } from '@reduxjs/toolkit'
import { api, type WaitlistEntryResponse } from '../api/generated'
import { clientErased } from './events'
import { persistSlice } from './persistSlice'

type WaitlistState = { entries: WaitlistEntryResponse[] }

const initialState: WaitlistState = { entries: [] }

const slice = createSlice({
  name: 'waitlist',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(clientErased, () => initialState)
      .addMatcher(api.endpoints.listWaitlistEntries.matchFulfilled, (state, { payload }) => {
        state.entries = payload
      })
      .addMatcher(api.endpoints.joinWaitlist.matchFulfilled, (state, { payload }) => {
        state.entries = [...state.entries.filter(({ id }) => id !== payload.id), payload]
      })
      .addMatcher(api.endpoints.leaveWaitlist.matchFulfilled, (state, { meta }) => {
        state.entries = state.entries.filter(({ id }) => id !== meta.arg.originalArgs.id)
      })
  },
  selectors: {
    selectOfferCount: (state) => state.entries.filter(({ status }) => status === 'offered').length,
    selectWaitlistEntries: (state) => state.entries,
    selectWaitlistEntry: (state, sessionId: string) =>
      state.entries.find((entry) => entry.session.id === sessionId),
  },
})

export const { selectOfferCount, selectWaitlistEntries, selectWaitlistEntry } = slice.selectors

export default persistSlice(slice, { version: 1, whitelist: ['entries'] })
