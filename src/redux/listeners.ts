import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit'
import { api } from '../api/generated'
import { clientErased } from './events'
import type { AppDispatch, RootState } from './store'
import { fetchNextBookingPage } from './tickets'

/** Creates the middleware that runs effects on actions. Hooks add theirs with `addListener`. */
export function createListeners(): Middleware {
  const listeners = createListenerMiddleware()
  const startListening = listeners.startListening.withTypes<RootState, AppDispatch>()
  startListening({
    actionCreator: clientErased,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState())
    },
  })
  startListening({
    effect: ({ payload }, { dispatch }) => dispatch(fetchNextBookingPage(payload)),
    matcher: api.endpoints.listBookings.matchFulfilled,
  })
  return listeners.middleware
}
