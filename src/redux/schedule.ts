import { createSlice } from '@reduxjs/toolkit'
import {
  api,
  type ClassSessionResponse,
  type ServiceResponse,
  type StudioResponse,
} from '../api/generated'
import { addDays, type CalendarDate, MINUTE_MS } from '../global/dates'
import { persistSlice } from './persistSlice'
import type { AppThunk } from './store'

const MAX_STORED_DAY_COUNT = 60
/** Keeps the slice under the 2 MB that Android can read from one AsyncStorage key. */
const MAX_STORED_SESSION_COUNT = 1000
const PREFETCH_DAY_COUNT = 7
const PREFETCH_MAX_AGE_MS = 5 * MINUTE_MS

type StoredDay = { fetchedAt: number; sessions: ClassSessionResponse[] }

type ScheduleState = {
  days: Record<string, StoredDay>
  servicesByStudioId: Record<string, ServiceResponse[]>
  studios: StudioResponse[]
}

const initialState: ScheduleState = { days: {}, servicesByStudioId: {}, studios: [] }

function getDayKey(studioId: string, date: CalendarDate): string {
  return `${studioId}/${date}`
}

function keepLatestDays(days: ScheduleState['days']): ScheduleState['days'] {
  const latestFirst = Object.entries(days).sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt)
  const keptDays: ScheduleState['days'] = {}
  let sessionCount = 0
  for (const [key, day] of latestFirst.slice(0, MAX_STORED_DAY_COUNT)) {
    if (sessionCount < MAX_STORED_SESSION_COUNT) {
      keptDays[key] = day
      sessionCount += day.sessions.length
    }
  }
  return keptDays
}

const slice = createSlice({
  name: 'schedule',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(api.endpoints.listStudios.matchFulfilled, (state, { payload }) => {
        state.studios = payload
      })
      .addMatcher(api.endpoints.listServices.matchFulfilled, (state, { meta, payload }) => {
        state.servicesByStudioId[meta.arg.originalArgs.studioId] = payload
      })
      .addMatcher(api.endpoints.listSessions.matchFulfilled, (state, { meta, payload }) => {
        const { date, studioId } = meta.arg.originalArgs
        const day = { fetchedAt: meta.fulfilledTimeStamp, sessions: payload }
        state.days = keepLatestDays({ ...state.days, [getDayKey(studioId, date)]: day })
      })
  },
  selectors: {
    selectDay: (state, studioId: string, date: CalendarDate) =>
      state.days[getDayKey(studioId, date)],
    selectScheduledSession: (state, sessionId: string) =>
      Object.values(state.days)
        .flatMap((day) => day.sessions)
        .find((session) => session.id === sessionId),
    selectServices: (state, studioId: string) => state.servicesByStudioId[studioId],
    selectStudio: (state, studioId: string | undefined) =>
      state.studios.find((studio) => studio.id === studioId),
    selectStudios: (state) => state.studios,
  },
})

export const { selectDay, selectScheduledSession, selectServices, selectStudio, selectStudios } =
  slice.selectors

/** Stores a studio's services, and its days from `firstDate` that are missing or stale. */
export function prefetchSchedule(studioId: string, firstDate: CalendarDate): AppThunk {
  return (dispatch, getState) => {
    void dispatch(api.util.prefetch('listServices', { studioId }, {}))
    for (let dayIndex = 0; dayIndex <= PREFETCH_DAY_COUNT; dayIndex += 1) {
      const date = addDays(firstDate, dayIndex)
      const fetchedAt = selectDay(getState(), studioId, date)?.fetchedAt ?? 0
      if (Date.now() - fetchedAt > PREFETCH_MAX_AGE_MS) {
        void dispatch(api.util.prefetch('listSessions', { date, studioId }, { force: true }))
      }
    }
  }
}

export default persistSlice(slice, {
  version: 1,
  whitelist: ['days', 'servicesByStudioId', 'studios'],
})
