import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit'
import { baseApi } from '../api/baseApi'
import { clientErased } from './events'

/** Creates the middleware that runs effects on actions. Hooks add theirs with `addListener`. */
export function createListeners(): Middleware {
  const listeners = createListenerMiddleware()
  listeners.startListening({
    actionCreator: clientErased,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState())
    },
  })
  return listeners.middleware
}
