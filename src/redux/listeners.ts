import { createListenerMiddleware, type ListenerMiddleware } from '@reduxjs/toolkit'
import { api } from '../api/generated'
import { clientErased } from './events'
import type { AppDispatch, RootState } from './store'
import { fetchNextBookingPage } from './tickets'

/** Creates the middleware that runs effects on actions. Hooks add theirs with `addListener`. */
export function createListeners(): ListenerMiddleware<RootState, AppDispatch> {
  const listeners = createListenerMiddleware<RootState, AppDispatch>()
  listeners.startListening({
    actionCreator: clientErased,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState())
    },
  })
  listeners.startListening({
    effect: ({ payload }, { dispatch }) => dispatch(fetchNextBookingPage(payload)),
    matcher: api.endpoints.listBookings.matchFulfilled,
  })
  return listeners.middleware
}
