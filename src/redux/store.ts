import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit'
import { type Persistor, persistStore } from 'redux-persist'
import { baseApi } from '../api/baseApi'
import { DeviceTokenStore } from '../api/DeviceTokenStore'
import { createHttpClient } from '../api/http'
import type { Dependencies } from '../api/types'
import type { Services } from '../services'
import cards from './cards'
import contact from './contact'
import device from './device'
import { deviceRegistered } from './events'
import inbox from './inbox'
import { createListeners } from './listeners'
import settings from './settings'
import trainer from './trainer'

const rootReducer = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  cards,
  contact,
  device,
  inbox,
  settings,
  trainer,
})

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>
export type AppStore = { persistor: Persistor; store: Store<RootState> & { dispatch: AppDispatch } }

export function createAppStore(services: Services, apiUrl: string): AppStore {
  const http = createHttpClient(apiUrl)
  const dependencies: Dependencies = {
    deviceTokens: new DeviceTokenStore(http, services, (language) => {
      store.dispatch(deviceRegistered({ language }))
    }),
    flushStorage: async () => {
      await persistor.flush()
    },
    http,
    services,
  }
  const store = configureStore({
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        // Both development checks walk the whole state, with its cached lists, on every action.
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: dependencies },
      })
        .prepend(createListeners())
        .concat(baseApi.middleware),
    reducer: rootReducer,
  })
  const persistor = persistStore(store)
  return { persistor, store }
}
