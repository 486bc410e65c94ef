import {
  type Action,
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit'
import { type Persistor, persistStore } from 'redux-persist'
import { DeviceTokenStore } from '../api/DeviceTokenStore'
import { enhancedApi } from '../api/enhancedApi'
import { createHttpClient } from '../api/http'
import { TrainerTokenStore } from '../api/TrainerTokenStore'
import type { Dependencies } from '../api/types'
import type { Services } from '../services'
import booking from './booking'
import cards from './cards'
import contact from './contact'
import device from './device'
import { deviceRegistered } from './events'
import inbox from './inbox'
import { createListeners } from './listeners'
import schedule from './schedule'
import settings from './settings'
import tickets from './tickets'
import trainer from './trainer'
import waitlist from './waitlist'

const rootReducer = combineReducers({
  [enhancedApi.reducerPath]: enhancedApi.reducer,
  booking,
  cards,
  contact,
  device,
  inbox,
  schedule,
  settings,
  tickets,
  trainer,
  waitlist,
})

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  ThunkDispatch<RootState, Dependencies, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>
export type AppStore = { persistor: Persistor; store: { dispatch: AppDispatch } & Store<RootState> }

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
    trainerTokens: new TrainerTokenStore(http, services),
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
        .concat(enhancedApi.middleware),
    reducer: rootReducer,
  })
  const persistor = persistStore(store)
  return { persistor, store }
}
